// `acknowledgedAt` is a local date-time, like the occurrences that it is compared with, so an
// answered occurrence stays answered in another time zone. `snoozedUntil` is an instant, and is
// cleared when its snooze is answered. `now` is a reading from `readClock`.
import { findLatestOccurrence } from '../../features/recurrence/lib/occurrences.js';
import { addInstantMinutes, convertToLocalDateTime } from '../../shared/lib/instant.js';
import { addLocalMinutes, MINUTES_PER_HOUR } from '../../shared/lib/localDateTime.js';

export const SNOOZE_MINUTES = 10;

const MAX_ZONE_DIFFERENCE_MINUTES = 26 * MINUTES_PER_HOUR;

function hasDueSnooze({ snoozedUntil }, instant) {
  return snoozedUntil !== null && snoozedUntil <= instant;
}

// Travelling west leaves `acknowledgedAt` a few hours ahead of `now`. One that is further ahead
// comes from a wrong clock, and would hide every missed alert until that time.
function isAcknowledged({ acknowledgedAt }, dueAt, now) {
  if (acknowledgedAt < dueAt) return false;
  if (acknowledgedAt <= now.localDateTime) return true;
  return acknowledgedAt <= addLocalMinutes(now.localDateTime, MAX_ZONE_DIFFERENCE_MINUTES);
}

function extendAcknowledgedAt(reminder, dueAt, now) {
  return isAcknowledged(reminder, dueAt, now) ? reminder.acknowledgedAt : dueAt;
}

/**
 * Returns the unanswered `{ kind, dueAt }` that makes `reminder` overdue, or null. `kind` is
 * `occurrence` or `snooze`, whichever fell due last, and `dueAt` is a local date-time.
 */
export function findOverdueAlert(reminder, now) {
  if (reminder.status === 'paused') return null;
  const occurrence = findLatestOccurrence(reminder, now.localDateTime);
  const isOccurrenceUnanswered = occurrence !== null && !isAcknowledged(reminder, occurrence, now);
  if (hasDueSnooze(reminder, now.instant)) {
    const dueAt = convertToLocalDateTime(reminder.snoozedUntil);
    if (!isOccurrenceUnanswered || dueAt > occurrence) return { kind: 'snooze', dueAt };
  }
  return isOccurrenceUnanswered ? { kind: 'occurrence', dueAt: occurrence } : null;
}

/** Returns `reminder` with everything due up to `now` answered. A later snooze stays. */
export function applyAcknowledgement(reminder, now) {
  return {
    ...reminder,
    acknowledgedAt: extendAcknowledgedAt(reminder, now.localDateTime, now),
    snoozedUntil: hasDueSnooze(reminder, now.instant) ? null : reminder.snoozedUntil,
  };
}

/** Returns `reminder` answered and snoozed until the instant `snoozedUntil`. */
export function applySnooze(reminder, snoozedUntil, now) {
  return { ...applyAcknowledgement(reminder, now), snoozedUntil };
}

/**
 * Returns `reminder` after `action` on the notification of `alertRow`. A notification can stay in
 * the tray for days, so it answers only what was due up to its own time.
 */
export function applyResponse(reminder, { action, alertRow, now }) {
  const dueAt = alertRow.localFireAt ?? convertToLocalDateTime(alertRow.fireAt);
  const answeredReminder = {
    ...reminder,
    acknowledgedAt: extendAcknowledgedAt(reminder, dueAt, now),
    snoozedUntil: hasDueSnooze(reminder, alertRow.fireAt) ? null : reminder.snoozedUntil,
  };
  if (action !== 'snooze' || reminder.status === 'paused') return answeredReminder;
  return { ...answeredReminder, snoozedUntil: addInstantMinutes(now.instant, SNOOZE_MINUTES) };
}
