import { StackActions } from '@react-navigation/native';
import { ROUTES } from '../../shared/lib/routes.js';

/** Shows a tapped alert's reminder above the list, or the list if `reminderId` is null. */
export function openReminderFromAlert(navigation, reminderId) {
  // An open editor or sheet stays in the stack, so that its draft is not lost.
  const { routes } = navigation.getRootState();
  const isEditing =
    navigation.getCurrentOptions()?.hasOpenSheet ||
    routes.some(({ name }) => name === ROUTES.reminderEditor);
  if (!isEditing) navigation.dispatch(StackActions.popTo(ROUTES.reminderList));
  if (reminderId) navigation.dispatch(StackActions.push(ROUTES.reminderDetail, { reminderId }));
}
