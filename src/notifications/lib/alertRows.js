// An alert row is the stored record of an alert, with the instant `answeredAt` or null.
import { dequal } from 'dequal/lite';
import { findLatestOccurrence } from '../../features/recurrence/lib/occurrences.js';
import { addInstantMinutes } from '../../shared/lib/instant.js';
import { addLocalMinutes, MINUTES_PER_DAY } from '../../shared/lib/localDateTime.js';
import { createAlert, indexByNotificationId } from './alert.js';

const ROW_RETENTION_MINUTES = 7 * MINUTES_PER_DAY;

export function createAlertRow(alert) {
  return { ...createAlert(alert), answeredAt: null };
}

/** Derived from the clock and not stored, so correcting a clock that ran ahead undoes it. */
export function hasFired({ fireAt, answeredAt }, now) {
  return fireAt <= now.instant || (answeredAt !== null && answeredAt <= now.instant);
}

function matchesSchedule({ occurrence, localFireAt }, reminder) {
  return (
    findLatestOccurrence(reminder, occurrence) === occurrence &&
    [0, ...reminder.advanceMinutes].some(
      (offset) => addLocalMinutes(localFireAt, offset) === occurrence,
    )
  );
}

/**
 * Returns whether an alert whose instant or local time has passed should still ring: `reminder`
 * has not been paused, edited or acknowledged since. A timestamp after `now` comes from another
 * zone or a wrong clock, and does not count.
 */
export function isOutstanding(alertRow, reminder, now) {
  const { status, updatedAt, acknowledgedAt, snoozedUntil } = reminder;
  const isEdited = alertRow.fireAt <= updatedAt && updatedAt <= now.instant;
  if (status === 'paused' || isEdited || alertRow.answeredAt !== null) return false;
  if (alertRow.kind === 'snooze') return alertRow.fireAt === snoozedUntil;
  const isAcknowledged =
    alertRow.localFireAt <= acknowledgedAt && acknowledgedAt <= now.localDateTime;
  return !isAcknowledged && matchesSchedule(alertRow, reminder);
}

/**
 * Returns the `{ changedRows, obsoleteIds }` that make the unfired `alertRows` equal to `alerts`
 * and prune old fired rows. An alert in `cancelledIds` has not fired, whatever its `fireAt`.
 */
export function diffAlertRows({ alertRows, alerts, cancelledIds, now }) {
  const rowsById = indexByNotificationId(alertRows);
  const alertsById = indexByNotificationId(alerts);
  const retentionStart = addInstantMinutes(now.instant, -ROW_RETENTION_MINUTES);
  const isRetained = (row) =>
    hasFired(row, now) &&
    !cancelledIds.has(row.notificationId) &&
    (row.answeredAt ?? row.fireAt) > retentionStart;
  return {
    changedRows: alerts
      .map(createAlertRow)
      .filter((row) => !dequal(row, rowsById.get(row.notificationId))),
    obsoleteIds: alertRows
      .filter((row) => !alertsById.has(row.notificationId) && !isRetained(row))
      .map(({ notificationId }) => notificationId),
  };
}
