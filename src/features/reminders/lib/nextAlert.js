import { convertToLocalDateTime } from '../../../shared/lib/instant.js';
import { findFinalOccurrence } from '../../recurrence/lib/occurrences.js';

/** Returns the local date-time of a snooze that has yet to ring, or null. */
export function findPendingSnooze({ snoozedUntil }, now) {
  return snoozedUntil !== null && snoozedUntil > now.instant
    ? convertToLocalDateTime(snoozedUntil)
    : null;
}

/** Returns the earlier of the next occurrence and a pending snooze, or null. */
export function findNextAlertTime(reminder, now) {
  const snoozeTime = findPendingSnooze(reminder, now);
  if (snoozeTime === null) return reminder.nextFireAt;
  return reminder.nextFireAt !== null && reminder.nextFireAt < snoozeTime
    ? reminder.nextFireAt
    : snoozeTime;
}

/** Returns the `{ reminder, alertTime }` that rings first, or null. */
export function findSoonestReminder(reminders, now) {
  let soonest = null;
  for (const reminder of reminders) {
    const alertTime = reminder.status === 'paused' ? null : findNextAlertTime(reminder, now);
    if (alertTime !== null && (soonest === null || alertTime < soonest.alertTime)) {
      soonest = { reminder, alertTime };
    }
  }
  return soonest;
}

/** The occurrence that represents `reminder` on screen: its next one, or else its final one. */
export function getDisplayedOccurrence(reminder) {
  return reminder.nextFireAt ?? findFinalOccurrence(reminder) ?? reminder.startAt;
}
