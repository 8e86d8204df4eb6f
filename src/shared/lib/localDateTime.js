// A local date-time is Gregorian `YYYY-MM-DDTHH:mm` with no offset, so `<` and `>` compare two.
// A minute number counts wall-clock minutes since 1970-01-01T00:00; every day has 1,440.
import {
  convertDayNumberToGregorian,
  convertGregorianToDayNumber,
  getWeekday,
} from './dayNumber.js';
import { padTwoDigits } from './digits.js';
import { convertDayNumberToJalali, convertJalaliToDayNumber } from './jalali.js';

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;

const LOCAL_DATE_TIME_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d$/;

export function getDayNumber(localDateTime) {
  return convertGregorianToDayNumber({
    year: Number(localDateTime.slice(0, 4)),
    month: Number(localDateTime.slice(5, 7)),
    day: Number(localDateTime.slice(8, 10)),
  });
}

export function getTimeOfDay(localDateTime) {
  return { hour: Number(localDateTime.slice(11, 13)), minute: Number(localDateTime.slice(14, 16)) };
}

export function buildLocalDateTime(dayNumber, { hour, minute }) {
  const { year, month, day } = convertDayNumberToGregorian(dayNumber);
  return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}T${padTwoDigits(hour)}:${padTwoDigits(minute)}`;
}

export function getMinuteNumber(localDateTime) {
  const { hour, minute } = getTimeOfDay(localDateTime);
  return getDayNumber(localDateTime) * MINUTES_PER_DAY + hour * MINUTES_PER_HOUR + minute;
}

export function convertMinuteNumberToDateTime(minuteNumber) {
  const dayNumber = Math.floor(minuteNumber / MINUTES_PER_DAY);
  const minuteOfDay = minuteNumber - dayNumber * MINUTES_PER_DAY;
  return buildLocalDateTime(dayNumber, {
    hour: Math.floor(minuteOfDay / MINUTES_PER_HOUR),
    minute: minuteOfDay % MINUTES_PER_HOUR,
  });
}

export function addLocalMinutes(localDateTime, minuteCount) {
  return convertMinuteNumberToDateTime(getMinuteNumber(localDateTime) + minuteCount);
}

export function isValidLocalDateTime(text) {
  return LOCAL_DATE_TIME_PATTERN.test(text) && addLocalMinutes(text, 0) === text;
}

/** Returns the Jalali `{ year, month, day, weekday, hour, minute }`. */
export function getJalaliFields(localDateTime) {
  const dayNumber = getDayNumber(localDateTime);
  return {
    ...convertDayNumberToJalali(dayNumber),
    weekday: getWeekday(dayNumber),
    ...getTimeOfDay(localDateTime),
  };
}

export function convertJalaliFieldsToDateTime({ year, month, day, hour, minute }) {
  return buildLocalDateTime(convertJalaliToDayNumber({ year, month, day }), { hour, minute });
}

/** Returns the first local date-time after `afterDateTime` at `timeOfDay`. */
export function findNextTimeOfDay(afterDateTime, timeOfDay) {
  const sameDay = buildLocalDateTime(getDayNumber(afterDateTime), timeOfDay);
  return sameDay > afterDateTime ? sameDay : addLocalMinutes(sameDay, MINUTES_PER_DAY);
}
