import { indexById } from '../../shared/lib/collections.js';
import { addInstantMinutes, convertToLocalDateTime } from '../../shared/lib/instant.js';
import {
  compareByFireAt,
  createAlert,
  getInstantKey,
  indexByNotificationId,
  MAX_PENDING_COUNT,
  REFILL_NOTICE_COUNT,
  truncateAlerts,
  WINDOW_SIZE,
} from './alert.js';
import { buildAlertContent } from './alertContent.js';
import { isOutstanding } from './alertRows.js';
import { buildAlertWindow } from './alertWindow.js';

const MAX_LATENESS_MINUTES = 60;

/** Returns the rows of alerts that are due but still pending, and so have not rung. */
function listUndeliveredRows(alertRows, pendingAlerts, now) {
  const pendingById = indexByNotificationId(pendingAlerts);
  return alertRows.filter(
    (row) => row.fireAt <= now.instant && pendingById.has(row.notificationId),
  );
}

/** An alarm that the OS has delayed is still pending, and cancelling it would lose the alert. */
function listLateAlerts(undeliveredRows, remindersById, now) {
  const earliestFireAt = addInstantMinutes(now.instant, -MAX_LATENESS_MINUTES);
  return undeliveredRows
    .filter(({ fireAt }) => fireAt >= earliestFireAt)
    .filter((row) => isOutstanding(row, remindersById.get(row.reminderId), now))
    .slice(0, MAX_PENDING_COUNT - REFILL_NOTICE_COUNT);
}

function listSnoozeAlerts(reminders, now) {
  return reminders
    .filter(({ status, snoozedUntil }) => status !== 'paused' && snoozedUntil !== null)
    .map(({ id, snoozedUntil }) =>
      createAlert({ reminderId: id, kind: 'snooze', fireAt: snoozedUntil }),
    )
    .filter(({ fireAt }) => fireAt > now.instant)
    .sort(compareByFireAt);
}

/**
 * Divides the OS's pending slots among late alerts, snoozes and the window, in that order. The
 * window always keeps enough slots for its refill notice. Returns:
 *   expectedAlerts    the future alerts that should be pending, ascending, each with `content`
 *   unexpectedAlerts  the `pendingAlerts` to cancel
 *   windowStatus      `{ scheduledUntil, hasUnscheduledOccurrences }`
 */
export function buildAlertPlan({ reminders, alertRows, settings, pendingAlerts, now }) {
  const remindersById = indexById(reminders);
  const undeliveredRows = listUndeliveredRows(alertRows, pendingAlerts, now);
  const lateAlerts = listLateAlerts(undeliveredRows, remindersById, now);
  const snoozeAlerts = listSnoozeAlerts(reminders, now);
  const slotCount = MAX_PENDING_COUNT - lateAlerts.length;
  const windowSlotCount = Math.max(REFILL_NOTICE_COUNT, slotCount - snoozeAlerts.length);
  const { alerts: windowAlerts, hasUnscheduledOccurrences } = buildAlertWindow(reminders, {
    now,
    // An alert that never rang may ring if its local time comes again in another zone.
    alertRows: alertRows.filter(
      (row) => lateAlerts.includes(row) || !undeliveredRows.includes(row),
    ),
    maxCount: Math.min(WINDOW_SIZE, windowSlotCount),
  });

  const windowKeys = new Set(windowAlerts.map(getInstantKey));
  const distinctSnoozes = snoozeAlerts.filter((alert) => !windowKeys.has(getInstantKey(alert)));
  const expectedAlerts = windowAlerts
    .concat(truncateAlerts(distinctSnoozes, slotCount - windowAlerts.length))
    .sort(compareByFireAt)
    .map((alert) => ({
      ...alert,
      content: buildAlertContent(alert, remindersById.get(alert.reminderId), settings),
    }));
  const retainedById = indexByNotificationId([...lateAlerts, ...expectedAlerts]);
  const lastWindowAlert = windowAlerts.at(-1);
  return {
    expectedAlerts,
    unexpectedAlerts: pendingAlerts.filter((alert) => !retainedById.has(alert.notificationId)),
    windowStatus: {
      scheduledUntil: lastWindowAlert ? convertToLocalDateTime(lastWindowAlert.fireAt) : null,
      hasUnscheduledOccurrences,
    },
  };
}
