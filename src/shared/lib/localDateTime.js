// A local date-time is Gregorian `YYYY-MM-DDTHH:mm` with no offset, so `<` and `>` compare two.
// A minute number counts wall-clock minutes since 1970-01-01T00:00; every day has 1,440.
import { createRange } from './collections.js';
import {
  convertDayNumberToGregorian,
  convertGregorianToDayNumber,
  DAYS_PER_WEEK,
  getWeekday,
} from './dayNumber.js';
import { padTwoDigits } from './digits.js';
import { convertDayNumberToJalali, convertJalaliToDayNumber } from './jalali.js';

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;
export const MINUTES_PER_WEEK = DAYS_PER_WEEK * MINUTES_PER_DAY;

const LOCAL_DATE_TIME_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d$/;
const MAX_CACHED_DATE_COUNT = 4096;
const ZERO_CHAR_CODE = '0'.charCodeAt(0);

// Formatting is most of the cost of an occurrence, and reminders share their days and times, so
// each `YYYY-MM-DD` and each `THH:mm` is formatted once.
const dateTextByDayNumber = new Map();
const MINUTE_TEXTS = createRange(0, 59).map(padTwoDigits);
const TIME_TEXTS = createRange(0, 23)
  .map(padTwoDigits)
  .flatMap((hourText) => MINUTE_TEXTS.map((minuteText) => `T${hourText}:${minuteText}`));

function parseTwoDigits(text, index) {
  const tens = text.charCodeAt(index) - ZERO_CHAR_CODE;
  return 10 * tens + text.charCodeAt(index + 1) - ZERO_CHAR_CODE;
}

export function getDayNumber(localDateTime) {
  return convertGregorianToDayNumber({
    year: 100 * parseTwoDigits(localDateTime, 0) + parseTwoDigits(localDateTime, 2),
    month: parseTwoDigits(localDateTime, 5),
    day: parseTwoDigits(localDateTime, 8),
  });
}

export function getTimeOfDay(localDateTime) {
  return { hour: parseTwoDigits(localDateTime, 11), minute: parseTwoDigits(localDateTime, 14) };
}

function buildMinuteNumber(dayNumber, { hour, minute }) {
  return dayNumber * MINUTES_PER_DAY + hour * MINUTES_PER_HOUR + minute;
}

export function getMinuteNumber(localDateTime) {
  return buildMinuteNumber(getDayNumber(localDateTime), getTimeOfDay(localDateTime));
}

function cacheDateText(dayNumber) {
  const { year, month, day } = convertDayNumberToGregorian(dayNumber);
  const dateText = `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
  if (dateTextByDayNumber.size >= MAX_CACHED_DATE_COUNT) dateTextByDayNumber.clear();
  dateTextByDayNumber.set(dayNumber, dateText);
  return dateText;
}

export function convertMinuteNumberToDateTime(minuteNumber) {
  const dayNumber = Math.floor(minuteNumber / MINUTES_PER_DAY);
  const minuteOfDay = minuteNumber - dayNumber * MINUTES_PER_DAY;
  const dateText = dateTextByDayNumber.get(dayNumber) ?? cacheDateText(dayNumber);
  return dateText + TIME_TEXTS[minuteOfDay];
}

export function buildLocalDateTime(dayNumber, timeOfDay) {
  return convertMinuteNumberToDateTime(buildMinuteNumber(dayNumber, timeOfDay));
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
