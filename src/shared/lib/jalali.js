import {
  convertDayNumberToGregorian,
  convertGregorianToDayNumber,
  isValidGregorianDate,
} from './dayNumber.js';
import { padTwoDigits } from './digits.js';

export const MONTHS_PER_YEAR = 12;

// The years that a user can enter. In them the 33-year cycle equals Iran's official calendar.
export const MIN_INPUT_YEAR = 1300;
export const MAX_INPUT_YEAR = 1498;

// The last Jalali year that ends in a four-digit Gregorian year.
const MAX_YEAR = 9377;
const FIRST_DAY_NUMBER = -492268;
const DAYS_PER_33_YEARS = 12053;
const DAYS_IN_FIRST_SIX_MONTHS = 186;

export const LAST_DAY_NUMBER = getNowruzDayNumber(MAX_YEAR + 1) - 1;

function getNowruzDayNumber(year) {
  const leapDayCount = Math.floor((8 * year + 21) / 33);
  return FIRST_DAY_NUMBER + 365 * (year - 1) + leapDayCount;
}

function isJalaliLeapYear(year) {
  return (25 * year + 11) % 33 < 8;
}

export function getJalaliMonthLength(year, month) {
  if (month <= 6) return 31;
  return month < 12 || isJalaliLeapYear(year) ? 30 : 29;
}

export function isValidJalaliDate({ year, month, day }) {
  return (
    Number.isInteger(year) &&
    Number.isInteger(month) &&
    Number.isInteger(day) &&
    year >= 1 &&
    year <= MAX_YEAR &&
    month >= 1 &&
    month <= 12 &&
    day >= 1 &&
    day <= getJalaliMonthLength(year, month)
  );
}

export function convertJalaliToDayNumber({ year, month, day }) {
  const daysBeforeMonth =
    month <= 6 ? 31 * (month - 1) : DAYS_IN_FIRST_SIX_MONTHS + 30 * (month - 7);
  return getNowruzDayNumber(year) + daysBeforeMonth + day - 1;
}

export function convertDayNumberToJalali(dayNumber) {
  const year = Math.floor((33 * (dayNumber - FIRST_DAY_NUMBER) + 3) / DAYS_PER_33_YEARS) + 1;
  const dayOfYear = dayNumber - getNowruzDayNumber(year);
  if (dayOfYear < DAYS_IN_FIRST_SIX_MONTHS) {
    return { year, month: Math.floor(dayOfYear / 31) + 1, day: (dayOfYear % 31) + 1 };
  }
  const daysSinceMehr = dayOfYear - DAYS_IN_FIRST_SIX_MONTHS;
  return { year, month: Math.floor(daysSinceMehr / 30) + 7, day: (daysSinceMehr % 30) + 1 };
}

/** Months are 1 to 12. Throws a RangeError outside the Jalali years 1 to 9377. */
export function convertToJalali(gregorianDate) {
  const dayNumber = convertGregorianToDayNumber(gregorianDate);
  const isInRange = dayNumber >= FIRST_DAY_NUMBER && dayNumber <= LAST_DAY_NUMBER;
  if (!isInRange || !isValidGregorianDate(gregorianDate)) {
    throw new RangeError(`Invalid or unsupported Gregorian date: ${JSON.stringify(gregorianDate)}`);
  }
  return convertDayNumberToJalali(dayNumber);
}

/** Months are 1 to 12. Throws a RangeError for a day that does not exist. */
export function convertToGregorian(jalaliDate) {
  if (!isValidJalaliDate(jalaliDate)) {
    throw new RangeError(`Invalid or unsupported Jalali date: ${JSON.stringify(jalaliDate)}`);
  }
  return convertDayNumberToGregorian(convertJalaliToDayNumber(jalaliDate));
}

/** Returns `date` with a `day` past the end of its month replaced by the month's last day. */
export function clampJalaliDay(date) {
  return { ...date, day: Math.min(date.day, getJalaliMonthLength(date.year, date.month)) };
}

/** Returns the `{ year, month }` that is `monthCount` months away; the count may be negative. */
export function addJalaliMonths({ year, month }, monthCount) {
  const monthIndex = year * MONTHS_PER_YEAR + month - 1 + monthCount;
  return {
    year: Math.floor(monthIndex / MONTHS_PER_YEAR),
    month: (monthIndex % MONTHS_PER_YEAR) + 1,
  };
}

/** Returns the date `monthCount` months from `date`, with its day clamped to that month. */
export function addMonthsToJalaliDate(date, monthCount) {
  return clampJalaliDay({ ...date, ...addJalaliMonths(date, monthCount) });
}

/** Parses the stored form `YYYY/MM/DD`. */
export function parseJalaliDate(text) {
  const [year, month, day] = text.split('/').map(Number);
  return { year, month, day };
}

export function serializeJalaliDate({ year, month, day }) {
  return `${year}/${padTwoDigits(month)}/${padTwoDigits(day)}`;
}
