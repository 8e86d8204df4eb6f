import { createStore } from 'zustand/vanilla';
import { selectSettings } from '../shared/database/settingsRepository.js';
import { createOperationRunner } from './createOperationRunner.js';
import { createPermissionHandler } from './createPermissionHandler.js';
import { createReconciler } from './createReconciler.js';
import { createResponseHandler } from './createResponseHandler.js';
import { buildTestContent } from './lib/alertContent.js';

/**
 * The app's one interface to alerts. Creating it performs no I/O. Apart from
 * `sendTestNotification`, no method rejects: failures go to `services.reportCrash`.
 * `onRemindersChanged(reminderIds)` runs after a reconcile or a response has changed those rows.
 */
export function createAlertManager({ services, database, onRemindersChanged }) {
  const { notifications } = services;
  const { runOperation, waitUntilIdle } = createOperationRunner(services);
  const statusStore = createStore(() => ({
    permission: null,
    scheduledUntil: null,
    hasUnscheduledOccurrences: false,
  }));
  const openListeners = new Set();

  function dismissDelivered(shouldDismiss) {
    return runOperation('dismissDelivered', async () => {
      const alerts = (await notifications.getDeliveredAlerts()).filter(shouldDismiss);
      await Promise.all(alerts.map((alert) => notifications.dismissAlert(alert.notificationId)));
    });
  }

  const context = { services, database, runOperation, onRemindersChanged };
  const reconciler = createReconciler({ ...context, statusStore });
  const { reconcileAlerts } = reconciler;
  const { handleResponse, subscribeToResponses } = createResponseHandler({
    ...context,
    reconcileAlerts,
    dismissDelivered,
    onOpenReminder: (reminderId) => openListeners.forEach((listener) => listener(reminderId)),
  });
  const permissionHandler = createPermissionHandler({
    services,
    statusStore,
    runOperation,
    onGranted: reconciler.rescheduleWindow,
  });

  return {
    ...permissionHandler,
    statusStore,
    reconcileAlerts,
    handleResponse,
    waitUntilIdle,

    /** Removes the pending and delivered alerts of a paused or deleted reminder. */
    clearReminderAlerts: (reminderId) =>
      runOperation('clearReminderAlerts', async () => {
        await reconciler.cancelReminderAlerts(reminderId);
        await dismissDelivered((alert) => alert.reminderId === reminderId);
        await reconcileAlerts();
      }),

    /** Removes the delivered alerts of reminders that were answered inside the app. */
    dismissAnsweredAlerts: (reminderIds) =>
      runOperation('dismissAnsweredAlerts', async () => {
        await dismissDelivered((alert) => reminderIds.includes(alert.reminderId));
        await reconcileAlerts();
      }),

    /**
     * Shows alerts in the foreground and handles Snooze and Done, for the life of the process.
     * A tap is left as the last response, for `startListening`.
     */
    startHeadlessListening() {
      notifications.enableForegroundAlerts((error) =>
        services.reportCrash(error, { operation: 'presentAlert' }),
      );
      subscribeToResponses(['snooze', 'done']);
    },

    /**
     * Calls `onOpenReminder` once per tap, including the tap that launched the app, with the
     * reminder's id, or null if it is deleted. Returns a function that unsubscribes.
     */
    startListening({ onOpenReminder }) {
      openListeners.add(onOpenReminder);
      const unsubscribeFromAlerts = notifications.addReceivedListener(
        reconciler.handleReceivedAlert,
      );
      const unsubscribeFromResponses = subscribeToResponses(['open', 'snooze', 'done']);
      return () => {
        openListeners.delete(onOpenReminder);
        unsubscribeFromAlerts();
        unsubscribeFromResponses();
      };
    },

    /** Shows a notification at once. It is never pending, so it takes no slot. */
    async sendTestNotification() {
      const settings = await database.runTransaction(selectSettings);
      await reconciler.configureAlerts(settings);
      await notifications.presentNotification(buildTestContent(settings));
    },
  };
}
