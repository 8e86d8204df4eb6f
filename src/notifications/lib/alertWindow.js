import { compareStrings } from '../../shared/lib/collections.js';
import { addInstantMinutes, convertToInstant } from '../../shared/lib/instant.js';
import { convertMinuteNumberToDateTime } from '../../shared/lib/localDateTime.js';
import {
  compareByFireAt,
  createAlert,
  getInstantKey,
  getLocalKey,
  truncateAlerts,
  WINDOW_SIZE,
} from './alert.js';
import { hasFired, isOutstanding } from './alertRows.js';
import { listSoonestAlertTimes } from './alertTimes.js';

// More than a window, because some times coincide or have already fired.
const INITIAL_SEARCH_COUNT = 80;

function convertToAlert({ reminderId, occurrence, offset, minuteNumber }) {
  const localFireAt = convertMinuteNumberToDateTime(minuteNumber);
  const fields = { reminderId, occurrence, localFireAt, fireAt: convertToInstant(localFireAt) };
  if (offset === 0) return createAlert({ ...fields, kind: 'occurrence' });
  // A DST gap can shift an advance alert past its occurrence; `offset` is then elapsed time.
  const occurrenceInstant = convertToInstant(occurrence);
  const fireAt =
    fields.fireAt < occurrenceInstant
      ? fields.fireAt
      : addInstantMinutes(occurrenceInstant, -offset);
  return createAlert({ ...fields, kind: 'advance', fireAt });
}

function compareByPrecedence(first, second) {
  return (
    Number(first.kind === 'advance') - Number(second.kind === 'advance') ||
    compareStrings(second.localFireAt, first.localFireAt) ||
    compareStrings(first.occurrence, second.occurrence)
  );
}

/**
 * Sorts `alerts` and keeps one per reminder and instant. An occurrence wins over an advance alert;
 * then the later local time, since answering it answers both; then the nearer occurrence.
 */
function mergeAlerts(alerts) {
  const sortedAlerts = [...alerts].sort(
    (first, second) => compareByFireAt(first, second) || compareByPrecedence(first, second),
  );
  const alertsByKey = new Map();
  for (const alert of sortedAlerts) {
    const key = getInstantKey(alert);
    if (!alertsByKey.has(key)) alertsByKey.set(key, alert);
  }
  return [...alertsByKey.values()];
}

/** Returns at least the `minCount` soonest unfired alerts, or all of them if there are fewer. */
function listUpcomingAlerts(reminders, { now, firedKeys, minCount }) {
  for (let searchCount = INITIAL_SEARCH_COUNT; ; searchCount *= 4) {
    const alertTimes = listSoonestAlertTimes(reminders, {
      afterDateTime: now.localDateTime,
      maxCount: searchCount,
    });
    const alerts = mergeAlerts(alertTimes.map(convertToAlert)).filter(
      (alert) => alert.fireAt > now.instant && !firedKeys.has(getLocalKey(alert)),
    );
    if (alerts.length >= minCount || alertTimes.length < searchCount) return alerts;
  }
}

/** Returns unfired alerts whose local time a zone change or a DST gap has jumped over. */
function listJumpedAlerts(reminders, { now, alertRows }) {
  return alertRows
    .filter((row) => row.localFireAt !== null && row.localFireAt <= now.localDateTime)
    .filter((row) => !hasFired(row, now))
    .filter((row) => row.kind === 'occurrence' || row.fireAt < convertToInstant(row.occurrence))
    .filter((row) => {
      const reminder = reminders.find(({ id }) => id === row.reminderId);
      return isOutstanding(row, reminder, now);
    })
    .map(createAlert);
}

/**
 * Returns `{ alerts, hasUnscheduledOccurrences }`: the `maxCount` soonest occurrence and advance
 * alerts of `reminders`, ascending, and whether more follow. `now` is a reading from `readClock`.
 */
export function buildAlertWindow(reminders, { now, alertRows = [], maxCount = WINDOW_SIZE }) {
  const unpausedReminders = reminders.filter(({ status }) => status !== 'paused');
  const firedKeys = new Set(alertRows.filter((row) => hasFired(row, now)).map(getLocalKey));
  const alerts = mergeAlerts([
    ...listUpcomingAlerts(unpausedReminders, { now, firedKeys, minCount: maxCount + 1 }),
    ...listJumpedAlerts(reminders, { now, alertRows }),
  ]);
  return {
    alerts: truncateAlerts(alerts, maxCount),
    hasUnscheduledOccurrences: alerts.length > maxCount,
  };
}
