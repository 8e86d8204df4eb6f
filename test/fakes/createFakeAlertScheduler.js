import { buildNotificationId, compareByFireAt } from '../../src/notifications/lib/alert.js';

const OS_PENDING_LIMIT = 64;

/** The OS's list of pending alerts. `onFired(alert)` runs when one fires. */
export function createFakeAlertScheduler({ clock, platform, onFired }) {
  const pendingById = new Map();
  const armedIds = new Set();
  const calls = [];

  const listScheduled = () => [...pendingById.values()].sort(compareByFireAt);
  const listArmed = () => listScheduled().filter((alert) => armedIds.has(alert.notificationId));
  const isDue = ({ fireAt }) => fireAt <= clock.getInstant();

  function removeAlert(notificationId) {
    pendingById.delete(notificationId);
    armedIds.delete(notificationId);
  }

  function cancelAlert(notificationId) {
    calls.push({ method: 'cancel', notificationId });
    removeAlert(notificationId);
  }

  function fireAlert(notificationId) {
    const alert = pendingById.get(notificationId);
    if (!alert) throw new Error(`No pending alert has notificationId ${notificationId}`);
    removeAlert(notificationId);
    return onFired(alert);
  }

  const service = {
    async schedule(reminderId, fireAt, { kind = 'occurrence', title, body, melodyId } = {}) {
      const notificationId = buildNotificationId({ reminderId, kind, fireAt });
      const alert = { notificationId, reminderId, kind, fireAt, title, body, melodyId };
      calls.push({ method: 'schedule', ...alert });
      if (isDue(alert)) {
        if (platform === 'ios') throw new RangeError(`fireAt ${fireAt} is not in the future`);
        removeAlert(notificationId);
        return notificationId;
      }
      if (!pendingById.has(notificationId) && pendingById.size >= OS_PENDING_LIMIT) {
        throw new RangeError(`Cannot schedule more than ${OS_PENDING_LIMIT} pending alerts`);
      }
      pendingById.set(notificationId, alert);
      armedIds.add(notificationId);
      return notificationId;
    },

    cancel: async (notificationId) => cancelAlert(notificationId),

    async cancelAll(reminderId) {
      for (const alert of listScheduled()) {
        if (alert.reminderId === reminderId) cancelAlert(alert.notificationId);
      }
    },

    pending: async () => listScheduled(),
  };

  const controls = {
    calls,
    listScheduled,
    /** Returns the pending alerts that have an alarm; see `wipeAlarms`. */
    listArmed,
    /** Fires one alert without moving the clock. Resolves when its listeners have finished. */
    fire: fireAlert,

    fireDueAlerts: () =>
      Promise.all(
        listArmed()
          .filter(isDue)
          .map(({ notificationId }) => fireAlert(notificationId)),
      ),

    /** An Android force-stop: the alerts stay listed, but none fires until scheduled again. */
    wipeAlarms: () => armedIds.clear(),

    /** An Android reboot: future alerts are armed again, and due ones are deleted unseen. */
    restoreAlarms() {
      for (const alert of listScheduled()) {
        if (isDue(alert)) removeAlert(alert.notificationId);
        else armedIds.add(alert.notificationId);
      }
    },
  };

  return { ...service, ...controls };
}
