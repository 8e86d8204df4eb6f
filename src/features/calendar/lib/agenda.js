// `now` is a local date-time. Only upcoming occurrences of enabled reminders count.
import { compareStrings } from '../../../shared/lib/collections.js';
import { buildLocalDateTime, getDayNumber } from '../../../shared/lib/localDateTime.js';
import { listOccurrences } from '../../recurrence/lib/occurrences.js';
import { listMonthDayNumbers } from './monthLayout.js';

const MAX_MARKER_COUNT = 3;
const END_OF_DAY = { hour: 23, minute: 59 };

function createDayRange(firstDayNumber, lastDayNumber, now) {
  const dayBeforeEnd = buildLocalDateTime(firstDayNumber - 1, END_OF_DAY);
  return {
    afterDateTime: dayBeforeEnd > now ? dayBeforeEnd : now,
    untilDateTime: buildLocalDateTime(lastDayNumber, END_OF_DAY),
    maxCount: Infinity,
  };
}

function listOccurrencesInRange(reminder, range) {
  const canRingInRange = reminder.enabled && reminder.nextFireAt <= range.untilDateTime;
  return canRingInRange ? listOccurrences(reminder, range) : [];
}

/** Returns a Map from day number to that day's occurrence count, capped at three. */
export function countMonthMarkers(reminders, yearMonth, now) {
  const markerCounts = new Map();
  // Days that have all their markers need no more occurrences, which bounds the work.
  let unfilledDayNumbers = listMonthDayNumbers(yearMonth).filter((day) => day >= getDayNumber(now));
  for (const reminder of reminders) {
    if (unfilledDayNumbers.length === 0) break;
    const occurrences = listOccurrencesInRange(
      reminder,
      createDayRange(unfilledDayNumbers[0], unfilledDayNumbers.at(-1), now),
    );
    if (occurrences.length === 0) continue;
    for (const day of occurrences.map(getDayNumber)) {
      markerCounts.set(day, Math.min(MAX_MARKER_COUNT, (markerCounts.get(day) ?? 0) + 1));
    }
    unfilledDayNumbers = unfilledDayNumbers.filter(
      (day) => markerCounts.get(day) !== MAX_MARKER_COUNT,
    );
  }
  return markerCounts;
}

/** Returns each `{ reminder, occurrence }` of one day, in order of time. */
export function listDayAgenda(reminders, dayNumber, now) {
  const range = createDayRange(dayNumber, dayNumber, now);
  return reminders
    .flatMap((reminder) =>
      listOccurrencesInRange(reminder, range).map((occurrence) => ({ reminder, occurrence })),
    )
    .sort((first, second) => compareStrings(first.occurrence, second.occurrence));
}
