import { useTranslation } from 'react-i18next';
import { useActionRunner } from '../../../shared/hooks/useActionRunner.js';
import { useNow } from '../../../shared/hooks/useNow.js';
import { useRuntime } from '../../../shared/hooks/useRuntime.js';
import { useSnackbar } from '../../../shared/hooks/useSnackbar.js';
import { describeRelativeTime } from '../lib/reminderLabels.js';

export function useOccurrenceSkipping(reminderId) {
  const { t } = useTranslation();
  const { reminderStore } = useRuntime();
  const now = useNow().localDateTime;
  const runAction = useActionRunner();
  const { showSnackbar, hideSnackbar } = useSnackbar();

  function restoreOccurrence(occurrence) {
    hideSnackbar();
    runAction('restoreOccurrence', () =>
      reminderStore.getState().restoreOccurrence(reminderId, occurrence),
    );
  }

  function skipOccurrence(occurrence) {
    runAction('skipOccurrence', async () => {
      await reminderStore.getState().skipOccurrence(reminderId, occurrence);
      showSnackbar(describeRelativeTime(occurrence, now, t, 'reminders.detail.skipped'), {
        label: t('reminders.detail.restore'),
        onPress: () => restoreOccurrence(occurrence),
      });
    });
  }

  return { skipOccurrence, restoreOccurrence };
}
