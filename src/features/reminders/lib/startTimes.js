// Suggested start times. `now` is a local date-time.
import { findWeekdayOnOrAfter, SATURDAY } from '../../../shared/lib/dayNumber.js';
import {
  addLocalMinutes,
  buildLocalDateTime,
  getDayNumber,
  getTimeOfDay,
  MINUTES_PER_HOUR,
} from '../../../shared/lib/localDateTime.js';
import { getDefaultTimeOfDay } from '../../../shared/lib/settingsSchema.js';

const MORNING = { hour: 8, minute: 0 };
const NIGHT = { hour: 21, minute: 0 };

export function findNextFullHour(now) {
  return addLocalMinutes(now, MINUTES_PER_HOUR - getTimeOfDay(now).minute);
}

/** The default time on `dayNumber`, or the next full hour if that is today and has passed. */
export function findStartOnDay(dayNumber, now, settings) {
  const startAt = buildLocalDateTime(dayNumber, getDefaultTimeOfDay(settings));
  return dayNumber === getDayNumber(now) && startAt <= now ? findNextFullHour(now) : startAt;
}

/** Returns the quick sheet's `{ name, startAt }` presets that are still ahead. */
export function listTimePresets(now, settings) {
  const todayNumber = getDayNumber(now);
  const nextSaturday = findWeekdayOnOrAfter(todayNumber + 1, SATURDAY);
  return [
    { name: 'inOneHour', startAt: addLocalMinutes(now, MINUTES_PER_HOUR) },
    { name: 'tonight', startAt: buildLocalDateTime(todayNumber, NIGHT) },
    { name: 'tomorrowMorning', startAt: buildLocalDateTime(todayNumber + 1, MORNING) },
    { name: 'saturday', startAt: findStartOnDay(nextSaturday, now, settings) },
  ].filter(({ startAt }) => startAt > now);
}
