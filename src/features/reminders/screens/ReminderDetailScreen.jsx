import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Screen } from '../../../shared/components/Screen.jsx';
import { useActionRunner } from '../../../shared/hooks/useActionRunner.js';
import { useRuntime } from '../../../shared/hooks/useRuntime.js';
import { ReminderDetail } from '../components/detail/ReminderDetail.jsx';
import { useReminders } from '../hooks/useReminders.js';

export function ReminderDetailScreen({ route, navigation }) {
  const { reminderId } = route.params;
  const { reminderStore } = useRuntime();
  const runAction = useActionRunner();
  const isFocused = useIsFocused();
  const reminder = useReminders().find(({ id }) => id === reminderId);
  const isDeleted = reminder === undefined;

  // Opening a reminder answers it.
  useEffect(() => {
    runAction('acknowledgeReminders', () =>
      reminderStore.getState().acknowledgeReminders([reminderId]),
    );
  }, [reminderId, reminderStore, runAction]);

  useEffect(() => {
    if (isDeleted && isFocused) navigation.goBack();
  }, [isDeleted, isFocused, navigation]);

  return isDeleted ? <Screen /> : <ReminderDetail reminder={reminder} />;
}
