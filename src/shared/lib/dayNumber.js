// A day number counts days since 1970-01-01. The Gregorian and Jalali calendars are views of it.

export const DAYS_PER_WEEK = 7;
export const SATURDAY = 0;
export const THURSDAY = 5;
export const FRIDAY = 6;

// The arithmetic below uses years that start on 1 March, so that a leap day ends its year.
const FIRST_MARCH_OF_YEAR_ZERO = -719468;
const DAYS_PER_400_YEARS = 146097;
const DAYS_PER_4_YEARS = 1461;
const DAYS_PER_5_MONTHS = 153;
const WEEKDAY_OF_DAY_ZERO = 5;
const GREGORIAN_MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

/** Returns 0 for Saturday through 6 for Friday. */
export function getWeekday(dayNumber) {
  return (((dayNumber + WEEKDAY_OF_DAY_ZERO) % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** Returns the first day on or after `dayNumber` that falls on `weekday`. */
export function findWeekdayOnOrAfter(dayNumber, weekday) {
  return dayNumber + ((weekday - getWeekday(dayNumber) + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}

export function isValidGregorianDate({ year, month, day }) {
  const hasLeapDay = month === 2 && year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  const monthLength = hasLeapDay ? 29 : GREGORIAN_MONTH_LENGTHS[month - 1];
  return Number.isInteger(year) && Number.isInteger(day) && day >= 1 && day <= monthLength;
}

export function convertGregorianToDayNumber({ year, month, day }) {
  const marchYear = month > 2 ? year : year - 1;
  const monthIndex = month > 2 ? month - 3 : month + 9;
  const leapDayCount =
    Math.floor(marchYear / 4) - Math.floor(marchYear / 100) + Math.floor(marchYear / 400);
  const dayOfYear = Math.floor((DAYS_PER_5_MONTHS * monthIndex + 2) / 5) + day - 1;
  return FIRST_MARCH_OF_YEAR_ZERO + 365 * marchYear + leapDayCount + dayOfYear;
}

export function convertDayNumberToGregorian(dayNumber) {
  const quarterDays = 4 * (dayNumber - FIRST_MARCH_OF_YEAR_ZERO) + 3;
  const century = Math.floor(quarterDays / DAYS_PER_400_YEARS);
  // `>> 2` converts quarter days to whole days without a call to `Math.floor`.
  const dayOfCentury = (quarterDays % DAYS_PER_400_YEARS) >> 2;
  const quarterDaysOfCentury = 4 * dayOfCentury + 3;
  const marchYear = 100 * century + Math.floor(quarterDaysOfCentury / DAYS_PER_4_YEARS);
  const dayOfYear = (quarterDaysOfCentury % DAYS_PER_4_YEARS) >> 2;
  const fifthDaysOfYear = 5 * dayOfYear + 2;
  const monthIndex = Math.floor(fifthDaysOfYear / DAYS_PER_5_MONTHS);
  const day = Math.floor((fifthDaysOfYear % DAYS_PER_5_MONTHS) / 5) + 1;
  return monthIndex < 10
    ? { year: marchYear, month: monthIndex + 3, day }
    : { year: marchYear + 1, month: monthIndex - 9, day };
}
