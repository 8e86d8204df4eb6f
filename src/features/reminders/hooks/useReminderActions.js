import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useActionRunner } from '../../../shared/hooks/useActionRunner.js';
import { useConfirmation } from '../../../shared/hooks/useConfirmation.js';
import { useRuntime } from '../../../shared/hooks/useRuntime.js';
import { useSnackbar } from '../../../shared/hooks/useSnackbar.js';
import { readClock } from '../../../shared/lib/clock.js';
import { ROUTES } from '../../../shared/lib/routes.js';
import { isolateUserText } from '../../../shared/lib/text.js';
import { buildShareText } from '../lib/buildShareText.js';

/**
 * Returns the actions that a row and the detail screen share. The object is stable if
 * `openQuickEdit(reminder)` is, so memoized rows can take it as a prop.
 */
export function useReminderActions(openQuickEdit) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { services, reminderStore } = useRuntime();
  const runAction = useActionRunner();
  const requestConfirmation = useConfirmation();
  const { showSnackbar } = useSnackbar();

  return useMemo(() => {
    const { pauseReminder, resumeReminder, deleteReminder } = reminderStore.getState();
    const openEditor = ({ id }) => navigation.navigate(ROUTES.reminderEditor, { reminderId: id });

    return {
      openEditor,

      openDetail: ({ id }) => navigation.navigate(ROUTES.reminderDetail, { reminderId: id }),

      editByMode: (reminder) =>
        reminder.mode === 'simple' ? openQuickEdit(reminder) : openEditor(reminder),

      setEnabled: ({ id }, isEnabled) =>
        runAction('setEnabled', async () => {
          if (!isEnabled) return pauseReminder(id);
          const resumedReminder = await resumeReminder(id);
          if (resumedReminder.status === 'finished') openQuickEdit(resumedReminder);
        }),

      shareReminder: (reminder) =>
        runAction('shareReminder', () => {
          const now = readClock(services.clock).localDateTime;
          return services.sharing.shareText(buildShareText(reminder, now, t));
        }),

      async confirmDeletion({ id, title, repeat, enabled }) {
        const isConfirmed = await requestConfirmation({
          title: t('reminders.deleteDialog.title', { title: isolateUserText(title) }),
          message: t(
            `reminders.deleteDialog.${repeat && enabled ? 'repeatingMessage' : 'message'}`,
          ),
          confirmLabel: t('reminders.actions.delete'),
        });
        if (!isConfirmed) return;
        const isDeleted = await runAction('deleteReminder', () => deleteReminder(id));
        if (isDeleted) showSnackbar(t('reminders.confirmations.deleted'));
      },
    };
  }, [
    navigation,
    openQuickEdit,
    reminderStore,
    requestConfirmation,
    runAction,
    services,
    showSnackbar,
    t,
  ]);
}
