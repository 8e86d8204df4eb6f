// A response is `{ action, notificationId, reminderId, kind, fireAt }`, where `action` is `open`,
// `snooze` or `done`. One response can arrive through the Android task, each listener and the
// OS's last response.
import { recordResponse } from './transactions.js';

export function createResponseHandler({
  services,
  database,
  runOperation,
  reconcileAlerts,
  dismissDelivered,
  onRemindersChanged,
  onOpenReminder,
}) {
  const { notifications, clock } = services;
  // A deleted reminder has no alert row to mark as answered.
  let lastOpenedId = null;

  function openReminderOnce({ notificationId, reminderId }, outcome) {
    if (outcome === 'applied') onOpenReminder(reminderId);
    else if (outcome === 'reminderMissing' && lastOpenedId !== notificationId) onOpenReminder(null);
    lastOpenedId = notificationId;
  }

  // The last response may be a later tap that no screen has seen yet.
  function clearLastResponse({ notificationId }) {
    if (notifications.getLastResponse()?.notificationId === notificationId) {
      notifications.clearLastResponse();
    }
  }

  // If the write fails, the notification stays in Android's tray and can be answered again.
  function handleResponse(response) {
    const { action, reminderId, fireAt } = response;
    return runOperation('handleResponse', async () => {
      const outcome = await recordResponse(database, { response, clock });
      if (outcome === 'applied') {
        await runOperation('publishResponse', () => onRemindersChanged([reminderId]));
      }
      await Promise.all([
        action === 'open' &&
          runOperation('openReminder', () => openReminderOnce(response, outcome)),
        dismissDelivered((alert) => alert.reminderId === reminderId && alert.fireAt <= fireAt),
        reconcileAlerts(),
      ]);
      clearLastResponse(response);
    });
  }

  return {
    handleResponse,

    /**
     * Handles the last response and all later ones whose action is in `actions`. Returns a
     * function that unsubscribes.
     */
    subscribeToResponses(actions) {
      const handleMatchingResponse = (response) =>
        actions.includes(response?.action) && handleResponse(response);
      const unsubscribe = notifications.addResponseListener(handleMatchingResponse);
      runOperation('readLastResponse', () =>
        handleMatchingResponse(notifications.getLastResponse()),
      );
      return unsubscribe;
    },
  };
}
