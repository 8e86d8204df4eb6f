import * as Notifications from 'expo-notifications';
import { buildNotificationId } from '../lib/alert.js';
import {
  ALERT_CATEGORY_ID,
  buildChannelTrigger,
  buildNativeContent,
  parseRequest,
} from './notificationFormat.js';

async function listPendingAlerts() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(parseRequest).filter(Boolean);
}

function cancelAlert(notificationId) {
  return Notifications.cancelScheduledNotificationAsync(notificationId);
}

export function createAlertScheduler() {
  return {
    /** Resolves to the `notificationId`. A pending alert with the same one is replaced. */
    schedule(reminderId, fireAt, content) {
      const { kind, melodyId } = content;
      return Notifications.scheduleNotificationAsync({
        identifier: buildNotificationId({ reminderId, kind, fireAt }),
        content: {
          ...buildNativeContent(content),
          categoryIdentifier: ALERT_CATEGORY_ID,
          // Neither platform returns the sound's name, and iOS does not return the trigger's date.
          data: { reminderId, kind, fireAt, melodyId },
        },
        trigger: {
          ...buildChannelTrigger(melodyId),
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: new Date(fireAt),
        },
      });
    },

    cancel: cancelAlert,

    async cancelAll(reminderId) {
      const alerts = (await listPendingAlerts()).filter((alert) => alert.reminderId === reminderId);
      await Promise.all(alerts.map(({ notificationId }) => cancelAlert(notificationId)));
    },

    pending: listPendingAlerts,
  };
}
