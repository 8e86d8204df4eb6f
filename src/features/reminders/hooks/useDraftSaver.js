import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../shared/hooks/useRuntime.js';
import { useSnackbar } from '../../../shared/hooks/useSnackbar.js';
import { readClock } from '../../../shared/lib/clock.js';
import { describeScheduledAlert } from '../lib/reminderLabels.js';

/**
 * Returns `saveDraft(draft)` for one form; a double tap saves once. `onErrors` receives an i18next
 * key for each invalid field, or under `form` for a failed write.
 */
export function useDraftSaver({ reminderId, onErrors, onSaved }) {
  const { t } = useTranslation();
  const { services, alerts, reminderStore } = useRuntime();
  const { showSnackbar } = useSnackbar();
  const isSubmittedRef = useRef(false);

  async function writeDraft(draft) {
    try {
      return await reminderStore.getState().saveDraft(draft, reminderId);
    } catch (error) {
      services.reportCrash(error, { operation: 'saveDraft' });
      return { errors: { form: 'reminders.errors.saveFailed' } };
    }
  }

  function describeSavedReminder({ status, nextFireAt }) {
    if (status !== 'active') return t(`reminders.confirmations.${status}`);
    const { permission } = alerts.statusStore.getState();
    const isBlocked = permission?.isGranted === false && !permission.canAskAgain;
    if (isBlocked) return t('reminders.confirmations.blocked');
    return describeScheduledAlert(nextFireAt, readClock(services.clock).localDateTime, t);
  }

  return async function saveDraft(draft) {
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    const { reminder, errors } = await writeDraft(draft);
    if (errors) {
      isSubmittedRef.current = false;
      onErrors(errors);
    } else {
      showSnackbar(describeSavedReminder(reminder));
      onSaved();
    }
  };
}
