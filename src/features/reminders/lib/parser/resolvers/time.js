// A time is a count of minutes from the start of the named day. It is 1,440 or more for the hours
// after that day's midnight.
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../../../../shared/lib/localDateTime.js';

const NOON = 12;
const MIDNIGHT = 24;
const DAY_PART_HOURS = { morning: 8, noon: 12, afternoon: 15, evening: 17, sunset: 18, night: 21 };
const LAST_HOUR_OF_NIGHT = 4;
const LAST_BARE_AFTERNOON_HOUR = 6;

function resolveNightHour({ hour, isZeroPadded }) {
  if (hour === NOON) return MIDNIGHT;
  if (hour <= LAST_HOUR_OF_NIGHT) return hour + MIDNIGHT;
  return isZeroPadded && hour <= LAST_BARE_AFTERNOON_HOUR ? hour + MIDNIGHT : hour + NOON;
}

function resolveHour(clock, dateDayPart) {
  const { hour, isZeroPadded } = clock;
  if (hour > NOON) return hour;
  switch (clock.dayPart ?? dateDayPart) {
    case 'morning':
      return (hour % NOON) + (dateDayPart === 'night' ? MIDNIGHT : 0);
    case 'noon':
      return hour <= LAST_BARE_AFTERNOON_HOUR ? hour + NOON : hour;
    case 'afternoon':
    case 'evening':
    case 'sunset':
      return (hour % NOON) + NOON;
    case 'night':
    case 'midnight':
      return resolveNightHour(clock);
    default:
      return hour <= LAST_BARE_AFTERNOON_HOUR && !isZeroPadded ? hour + NOON : hour;
  }
}

function resolveOwnDayTime({ clock, dayPart, isMidnight }, defaultTime) {
  if (clock) return resolveHour(clock, dayPart) * MINUTES_PER_HOUR + clock.minute;
  if (isMidnight) return MINUTES_PER_DAY;
  return dayPart ? DAY_PART_HOURS[dayPart] * MINUTES_PER_HOUR : defaultTime;
}

/** The time of «شب جمعه» is negative: it precedes the start of Friday. */
export function resolveTime(fields, defaultTime) {
  return resolveOwnDayTime(fields, defaultTime) - (fields.isEve ? MINUTES_PER_DAY : 0);
}

/** Returns the evening reading of a bare hour from 7 to 12, or null for any other time. */
export function resolveEveningTime({ clock, dayPart }) {
  if (!clock || dayPart || clock.dayPart || clock.isZeroPadded) return null;
  if (clock.hour <= LAST_BARE_AFTERNOON_HOUR || clock.hour > NOON) return null;
  return (clock.hour + NOON) * MINUTES_PER_HOUR + clock.minute;
}

/** Returns the first day number on which `time` is after the minute number `nowMinute`. */
export function findFirstDayAhead(time, nowMinute) {
  return Math.floor((nowMinute - time) / MINUTES_PER_DAY) + 1;
}
