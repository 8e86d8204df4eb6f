import { createRange } from '../../../../../shared/lib/collections.js';
import {
  convertDayNumberToGregorian,
  convertGregorianToDayNumber,
  DAYS_PER_WEEK,
  findWeekdayOnOrAfter,
  getWeekday,
  isValidGregorianDate,
} from '../../../../../shared/lib/dayNumber.js';
import {
  addJalaliMonths,
  addMonthsToJalaliDate,
  convertDayNumberToJalali,
  convertJalaliToDayNumber,
  isValidJalaliDate,
  MONTHS_PER_YEAR,
} from '../../../../../shared/lib/jalali.js';
import {
  addLocalMinutes,
  buildLocalDateTime,
  getDayNumber,
} from '../../../../../shared/lib/localDateTime.js';
import { findNextOccurrence } from '../../../../recurrence/lib/occurrences.js';
import { ORDINALS } from '../../../../recurrence/lib/scheduleSchema.js';
import { countOffsets } from '../fields.js';

const JALALI = {
  isValidDate: isValidJalaliDate,
  convertToDayNumber: convertJalaliToDayNumber,
  convertToDate: convertDayNumberToJalali,
};
const GREGORIAN = {
  isValidDate: isValidGregorianDate,
  convertToDayNumber: convertGregorianToDayNumber,
  convertToDate: convertDayNumberToGregorian,
};
const MONTH_LENGTHS = [31, 30, 29, 28];
// Enough years to reach a leap day, and enough months to reach a 31st.
const SEARCH_OFFSETS = createRange(0, 8);

/** Adds Jalali months to a day number, clamping the day of the month. */
export function addMonthsToDay(dayNumber, monthCount) {
  const date = convertDayNumberToJalali(dayNumber);
  return convertJalaliToDayNumber(addMonthsToJalaliDate(date, monthCount));
}

function findNthWeekday(firstDayOfMonth, { ordinal, weekdays }) {
  const startAt = buildLocalDateTime(firstDayOfMonth, { hour: 0, minute: 0 });
  const repeat = { kind: 'nthWeekdayMonthly', interval: 1, ordinal, weekday: weekdays[0] };
  return getDayNumber(findNextOccurrence({ startAt, repeat }, addLocalMinutes(startAt, -1)));
}

function findDayInMonth(date, { year, month }, calendar) {
  const days = date.day === 'last' ? MONTH_LENGTHS : [date.day ?? 1];
  const day = days.find((candidate) => calendar.isValidDate({ year, month, day: candidate }));
  if (day === undefined) return null;
  const dayNumber = calendar.convertToDayNumber({ year, month, day });
  if (!date.ordinal) return dayNumber;
  const isSupported = calendar === JALALI && ORDINALS.includes(date.ordinal);
  return isSupported ? findNthWeekday(dayNumber, date) : null;
}

function findCalendarDay(date, today, minDay) {
  const calendar = date.isGregorian ? GREGORIAN : JALALI;
  const { year, month, yearOffset, monthOffset } = date;
  const currentDate = calendar.convertToDate(today);
  if (monthOffset !== undefined) {
    return month ? null : findDayInMonth(date, addJalaliMonths(currentDate, monthOffset), calendar);
  }
  if (year !== undefined || yearOffset !== undefined) {
    return findDayInMonth(date, { year: year ?? currentDate.year + yearOffset, month }, calendar);
  }
  const minDate = calendar.convertToDate(minDay);
  for (const offset of SEARCH_OFFSETS) {
    const yearMonth = month
      ? { year: minDate.year + offset, month }
      : addJalaliMonths(minDate, offset);
    const dayNumber = findDayInMonth(date, yearMonth, calendar);
    if (dayNumber !== null && dayNumber >= minDay) return dayNumber;
  }
  return null;
}

function findDay(date, today, minDay) {
  const { dayOffset, weekOffset, monthOffset, yearOffset, extraDays = 0, weekdays } = date;
  if (date.day !== undefined || date.ordinal) return findCalendarDay(date, today, minDay);
  if (dayOffset !== undefined) return today + dayOffset;
  if (weekOffset !== undefined) {
    const weekdayShift = weekdays ? weekdays[0] - getWeekday(today) : 0;
    return today + weekOffset * DAYS_PER_WEEK + weekdayShift;
  }
  if (monthOffset !== undefined) return addMonthsToDay(today, monthOffset) + extraDays;
  if (yearOffset !== undefined) return addMonthsToDay(today, yearOffset * MONTHS_PER_YEAR);
  return weekdays ? findWeekdayOnOrAfter(Math.max(today + 1, minDay), weekdays[0]) : minDay;
}

/**
 * Returns the day number that the date fields name. A date that recurs, such as «۲۵ بهمن», gives its
 * first day from `minDay`. Returns null if the date does not exist or its fields disagree.
 */
export function resolveDay(date, today, minDay) {
  if (date.isUnsupported || countOffsets(date) > 1) return null;
  // An eve belongs to a weekday; with «امشب» it would name yesterday.
  if (date.isEve && date.dayOffset !== undefined) return null;
  const dayNumber = findDay(date, today, minDay);
  if (dayNumber === null) return null;
  const hasOtherWeekday = date.weekdays?.some((weekday) => weekday !== getWeekday(dayNumber));
  const hasOtherOffset = date.dayOffset !== undefined && dayNumber !== today + date.dayOffset;
  return hasOtherWeekday || hasOtherOffset ? null : dayNumber;
}
