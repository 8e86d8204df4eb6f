import { Mutex } from 'async-mutex';
import { createPendingAlertWriter } from './createPendingAlertWriter.js';
import { compareByFireAt, getLocalKey, indexByNotificationId } from './lib/alert.js';
import { buildAlertLabels } from './lib/alertContent.js';
import { buildAlertPlan } from './lib/alertPlan.js';
import { diffAlertRows } from './lib/alertRows.js';
import { readAlertState, recordAlertRows, refreshDerivedFields } from './transactions.js';

// Android silently drops a new notification while the app has 24 to 50 in the tray, depending on
// the device. The difference leaves room for the alerts that fire before the next reconcile.
const RETAINED_DELIVERED_COUNT = 16;

/** Keeps the OS's pending alerts equal to those that the database implies. */
export function createReconciler({
  services,
  database,
  statusStore,
  runOperation,
  onRemindersChanged,
}) {
  const { alertScheduler, notifications, clock } = services;
  const schedulerMutex = new Mutex();
  const writer = createPendingAlertWriter(services);
  let queuedReconcile = null;
  let configuredDigitStyle = null;

  async function configureAlerts(settings) {
    if (configuredDigitStyle === settings.digitStyle) return;
    await notifications.configureAlerts(buildAlertLabels(settings));
    configuredDigitStyle = settings.digitStyle;
  }

  async function applyPlan(
    { expectedAlerts, unexpectedAlerts },
    { pendingAlerts, alertRows, now },
  ) {
    const uncancelledById = indexByNotificationId(await writer.cancelAlerts(unexpectedAlerts));
    const uncancelledRows = alertRows.filter((row) => uncancelledById.has(row.notificationId));
    // An uncancelled alert from another zone will still ring, so its replacement must wait.
    const uncancelledKeys = new Set(uncancelledRows.map(getLocalKey));
    const alerts = expectedAlerts.filter((alert) => !uncancelledKeys.has(getLocalKey(alert)));
    const cancelledIds = new Set(
      unexpectedAlerts
        .map((alert) => alert.notificationId)
        .filter((id) => !uncancelledById.has(id)),
    );
    const rowChanges = diffAlertRows({
      alertRows,
      alerts: [...alerts, ...uncancelledRows],
      cancelledIds,
      now,
    });
    await runOperation('recordAlertRows', () => recordAlertRows(database, rowChanges));
    const remainingAlerts = pendingAlerts.filter(
      (alert) => !cancelledIds.has(alert.notificationId),
    );
    await writer.scheduleAlerts(alerts, remainingAlerts);
  }

  async function dismissOldestAlerts() {
    const alerts = (await notifications.getDeliveredAlerts()).sort(compareByFireAt);
    for (const { notificationId } of alerts.slice(0, -RETAINED_DELIVERED_COUNT)) {
      await notifications.dismissAlert(notificationId);
    }
  }

  // Each write is an operation of its own, so that a full disk does not stop the refill.
  async function performReconcile() {
    const pendingAlerts = await alertScheduler.pending();
    const state = { pendingAlerts, ...(await readAlertState(database, clock)) };
    await runOperation('refreshDerivedFields', async () => {
      const changedIds = await refreshDerivedFields(database, { ...state, clock });
      if (changedIds.length > 0) await onRemindersChanged(changedIds);
    });
    await runOperation('configureAlerts', () => configureAlerts(state.settings));
    const plan = buildAlertPlan(state);
    await applyPlan(plan, state);
    statusStore.setState(plan.windowStatus);
    await runOperation('dismissOldestAlerts', dismissOldestAlerts);
  }

  /** Calls that arrive while a reconcile is queued share it, because it has read nothing yet. */
  function reconcileAlerts() {
    queuedReconcile ??= runOperation('reconcileAlerts', () =>
      schedulerMutex.runExclusive(() => {
        queuedReconcile = null;
        return performReconcile();
      }),
    );
    return queuedReconcile;
  }

  return {
    reconcileAlerts,
    configureAlerts,

    cancelReminderAlerts: (reminderId) =>
      runOperation('cancelReminderAlerts', () =>
        schedulerMutex.runExclusive(() => alertScheduler.cancelAll(reminderId)),
      ),

    handleReceivedAlert({ notificationId }) {
      writer.markReceived(notificationId);
      return reconcileAlerts();
    },

    async rescheduleWindow() {
      await schedulerMutex.runExclusive(writer.invalidateArmedAlerts);
      await reconcileAlerts();
    },
  };
}
