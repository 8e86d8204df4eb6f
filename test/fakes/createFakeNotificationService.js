import { compareByFireAt } from '../../src/notifications/lib/alert.js';
import { createEmitter } from './createEmitter.js';

const MAX_PROMPT_COUNT = { android: 2, ios: 1 };
const MAX_DELIVERED_COUNT = { android: 24, ios: Infinity };

/** The OS's notification permission, tray and events. */
export function createFakeNotificationService({ clock, platform }) {
  const receivedEvents = createEmitter();
  const responseEvents = createEmitter();
  const deliveredById = new Map();
  let permission = { isGranted: false, canAskAgain: true };
  let promptAnswer = true;
  let promptCount = 0;
  let immediateCount = 0;
  let lastResponse = null;
  let labels = null;

  const listDelivered = () => [...deliveredById.values()].sort(compareByFireAt);

  function addToTray(notification) {
    if (!permission.isGranted || deliveredById.size >= MAX_DELIVERED_COUNT[platform]) return;
    deliveredById.set(notification.notificationId, notification);
  }

  const service = {
    getPermission: async () => permission,

    async requestPermission() {
      if (permission.isGranted || !permission.canAskAgain) {
        return { ...permission, wasPromptBlocked: !permission.isGranted };
      }
      promptCount += 1;
      permission = {
        isGranted: promptAnswer,
        canAskAgain: promptAnswer || promptCount < MAX_PROMPT_COUNT[platform],
      };
      return { ...permission, wasPromptBlocked: false };
    },

    async configureAlerts(nextLabels) {
      labels = nextLabels;
    },

    // The fake has no foreground state: it shows every alert.
    enableForegroundAlerts() {},

    async presentNotification(content) {
      immediateCount += 1;
      addToTray({
        notificationId: `immediate-${immediateCount}`,
        reminderId: null,
        kind: 'test',
        fireAt: clock.getInstant(),
        ...content,
      });
    },

    getDeliveredAlerts: async () => listDelivered().filter(({ reminderId }) => reminderId !== null),

    async dismissAlert(notificationId) {
      deliveredById.delete(notificationId);
    },

    addReceivedListener: receivedEvents.addListener,
    addResponseListener: responseEvents.addListener,
    getLastResponse: () => lastResponse,

    clearLastResponse() {
      lastResponse = null;
    },
  };

  const controls = {
    listDelivered,
    getPromptCount: () => promptCount,
    getLabels: () => labels,

    setPermission(nextPermission) {
      permission = nextPermission;
    },

    setPromptAnswer(isGranted) {
      promptAnswer = isGranted;
    },

    async deliverAlert(alert) {
      addToTray(alert);
      if (permission.isGranted) await receivedEvents.emitEvent(alert);
    },

    /** `action` is `open`, `snooze` or `done`. Resolves when the listeners have finished. */
    async respondToAlert(notificationId, action) {
      const alert = deliveredById.get(notificationId);
      if (!alert) throw new Error(`No delivered alert has notificationId ${notificationId}`);
      // Android leaves a notification in the tray after an action button.
      if (action === 'open' || platform === 'ios') deliveredById.delete(notificationId);
      if (alert.reminderId === null) return;
      lastResponse = { ...alert, action };
      await responseEvents.emitEvent(lastResponse);
    },

    /** Drops what does not outlive a process: the listeners and the last response. */
    endProcess() {
      receivedEvents.removeAllListeners();
      responseEvents.removeAllListeners();
      lastResponse = null;
    },
  };

  return { ...service, ...controls };
}
