import { indexByNotificationId, MAX_PENDING_COUNT } from './lib/alert.js';

// An alert due this soon could be past by the time the OS handles its replacement, and be deleted.
const IMMINENT_MS = 10_000;
const COMPARED_CONTENT_FIELDS = ['title', 'body', 'melodyId'];

/** Makes the scheduler calls of a reconcile. A failed call never stops the remaining ones. */
export function createPendingAlertWriter(services) {
  const { alertScheduler, clock } = services;
  // Android still lists an alert whose alarm a force-stop has wiped, so only alerts that this
  // process scheduled are known to be armed.
  let armedIds = new Set();
  // iOS can deliver an alert just before its `fireAt`, when it still looks like a missing one.
  let receivedIds = new Set();

  /** Resolves to the alerts whose call failed, and reports the first error only. */
  async function callForEachAlert(operation, alerts, callScheduler) {
    const failedAlerts = [];
    for (const alert of alerts) {
      try {
        await callScheduler(alert);
      } catch (error) {
        if (failedAlerts.length === 0) services.reportCrash(error, { operation });
        failedAlerts.push(alert);
      }
    }
    return failedAlerts;
  }

  function shouldSchedule({ notificationId, fireAt, content }, pendingAlert) {
    const isImminent = Date.parse(fireAt) - Date.parse(clock.getInstant()) < IMMINENT_MS;
    if (!pendingAlert) return !(isImminent && receivedIds.has(notificationId));
    const hasChanged = COMPARED_CONTENT_FIELDS.some(
      (field) => content[field] !== pendingAlert[field],
    );
    return hasChanged || !(isImminent || armedIds.has(notificationId));
  }

  return {
    /** Resolves to the `alerts` that could not be cancelled. */
    cancelAlerts: (alerts) =>
      callForEachAlert('cancelAlert', alerts, (alert) =>
        alertScheduler.cancel(alert.notificationId),
      ),

    /** Schedules each of `expectedAlerts` that is missing, changed or not known to be armed. */
    async scheduleAlerts(expectedAlerts, pendingAlerts) {
      const expectedIds = expectedAlerts.map(({ notificationId }) => notificationId);
      armedIds = new Set(expectedIds.filter((id) => armedIds.has(id)));
      receivedIds = new Set(expectedIds.filter((id) => receivedIds.has(id)));

      const pendingById = indexByNotificationId(pendingAlerts);
      const alertsToSchedule = expectedAlerts.filter((alert) =>
        shouldSchedule(alert, pendingById.get(alert.notificationId)),
      );
      await callForEachAlert('scheduleAlert', alertsToSchedule, async (alert) => {
        const hasSlot =
          pendingById.has(alert.notificationId) || pendingById.size < MAX_PENDING_COUNT;
        // Given a past date, Android deletes the pending request and iOS rejects.
        if (!hasSlot || alert.fireAt <= clock.getInstant()) return;
        await alertScheduler.schedule(alert.reminderId, alert.fireAt, alert.content);
        pendingById.set(alert.notificationId, alert);
        armedIds.add(alert.notificationId);
      });
    },

    markReceived(notificationId) {
      receivedIds.add(notificationId);
    },

    /** Makes the next `scheduleAlerts` replace every pending alert. */
    invalidateArmedAlerts() {
      armedIds.clear();
    },
  };
}
