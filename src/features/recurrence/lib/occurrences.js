// A schedule is `{ startAt, repeat, endDate, occurrenceLimit, skippedOccurrences }`; a reminder is
// one. Only `startAt` is required. No function here walks from the start, so none slows with age.
import {
  convertJalaliToDayNumber,
  LAST_DAY_NUMBER,
  parseJalaliDate,
} from '../../../shared/lib/jalali.js';
import {
  convertMinuteNumberToDateTime,
  getMinuteNumber,
  MINUTES_PER_DAY,
} from '../../../shared/lib/localDateTime.js';
import { createRuleSequence } from './ruleSequence.js';

// A one-off is any rule limited to a single occurrence.
const ONE_OFF_RULE = { kind: 'daily', interval: 1 };

function findIndexAfter(sequence, minuteNumber) {
  let index = Math.max(0, sequence.estimateIndex(minuteNumber));
  while (sequence.getMinuteNumber(index) <= minuteNumber) index += 1;
  return index;
}

/** Returns the schedule's sequence with its bounds; `endIndex` is exclusive. */
function resolveSchedule({ startAt, repeat, endDate, occurrenceLimit }) {
  const startMinute = getMinuteNumber(startAt);
  const sequence = createRuleSequence(startMinute, repeat ?? ONE_OFF_RULE);
  const firstIndex = findIndexAfter(sequence, startMinute - 1);
  const maxCount = repeat ? (occurrenceLimit ?? Infinity) : 1;
  const lastDay = endDate ? convertJalaliToDayNumber(parseJalaliDate(endDate)) : LAST_DAY_NUMBER;
  return {
    sequence,
    firstIndex,
    endIndex: firstIndex + maxCount,
    lastMinute: (lastDay + 1) * MINUTES_PER_DAY - 1,
  };
}

/**
 * Returns up to `maxCount` local date-times, ascending, strictly after `afterDateTime` and, if
 * `untilDateTime` is given, not after it.
 */
export function listOccurrences(schedule, { afterDateTime, untilDateTime, maxCount }) {
  const { sequence, firstIndex, endIndex, lastMinute } = resolveSchedule(schedule);
  const untilMinute = untilDateTime ? getMinuteNumber(untilDateTime) : Infinity;
  const occurrences = [];
  let index = Math.max(firstIndex, findIndexAfter(sequence, getMinuteNumber(afterDateTime)));
  for (; index < endIndex && occurrences.length < maxCount; index += 1) {
    const minuteNumber = sequence.getMinuteNumber(index);
    if (minuteNumber > lastMinute || minuteNumber > untilMinute) break;
    const occurrence = convertMinuteNumberToDateTime(minuteNumber);
    if (!schedule.skippedOccurrences?.includes(occurrence)) occurrences.push(occurrence);
  }
  return occurrences;
}

export function findNextOccurrence(schedule, afterDateTime) {
  return listOccurrences(schedule, { afterDateTime, maxCount: 1 })[0] ?? null;
}

/** Returns the latest occurrence that is not after `untilDateTime`, or null. */
export function findLatestOccurrence(schedule, untilDateTime) {
  const { sequence, firstIndex, endIndex, lastMinute } = resolveSchedule(schedule);
  const untilMinute = Math.min(lastMinute, getMinuteNumber(untilDateTime));
  let index = Math.min(endIndex, findIndexAfter(sequence, untilMinute)) - 1;
  for (; index >= firstIndex; index -= 1) {
    const occurrence = convertMinuteNumberToDateTime(sequence.getMinuteNumber(index));
    if (!schedule.skippedOccurrences?.includes(occurrence)) return occurrence;
  }
  return null;
}

/** Returns the final occurrence, or null if the schedule has none or never ends. */
export function findFinalOccurrence(schedule) {
  if (schedule.repeat && !schedule.endDate && !schedule.occurrenceLimit) return null;
  const { lastMinute } = resolveSchedule(schedule);
  return findLatestOccurrence(schedule, convertMinuteNumberToDateTime(lastMinute));
}

/** Returns the 1-based position of `occurrence` in its schedule. Skipped occurrences count. */
export function getOccurrenceNumber(schedule, occurrence) {
  const { sequence, firstIndex } = resolveSchedule(schedule);
  return findIndexAfter(sequence, getMinuteNumber(occurrence)) - firstIndex;
}
