import { convertDayNumberToJalali, serializeJalaliDate } from '../../../../../shared/lib/jalali.js';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../../../../shared/lib/localDateTime.js';
import { addMonthsToDay, resolveDay } from './day.js';

function createCountEnd(occurrenceLimit) {
  return { endDate: null, occurrenceLimit };
}

function createDateEnd(dayNumber) {
  return {
    endDate: serializeJalaliDate(convertDayNumberToJalali(dayNumber)),
    occurrenceLimit: null,
  };
}

function resolveDurationEnd({ months, minutes }, repeat, firstDay) {
  const spanMinutes = (addMonthsToDay(firstDay, months) - firstDay) * MINUTES_PER_DAY + minutes;
  if (repeat.kind === 'hourly') {
    return createCountEnd(Math.ceil(spanMinutes / (repeat.interval * MINUTES_PER_HOUR)));
  }
  return createDateEnd(firstDay + Math.ceil(spanMinutes / MINUTES_PER_DAY) - 1);
}

/**
 * Returns `{ endDate, occurrenceLimit }`, or null if the end date does not exist or precedes
 * `firstDay`, the day number of the first occurrence.
 */
export function resolveRepeatEnd(end, { repeat, firstDay, today }) {
  if (end?.duration) return resolveDurationEnd(end.duration, repeat, firstDay);
  if (!end?.date) return createCountEnd(end?.count ?? null);
  const lastDay = resolveDay(end.date, today, firstDay);
  return lastDay === null || lastDay < firstDay ? null : createDateEnd(lastDay);
}
