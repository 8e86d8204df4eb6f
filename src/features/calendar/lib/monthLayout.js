import { createRange } from '../../../shared/lib/collections.js';
import { DAYS_PER_WEEK, getWeekday } from '../../../shared/lib/dayNumber.js';
import {
  addJalaliMonths,
  convertJalaliToDayNumber,
  getJalaliMonthLength,
  MAX_INPUT_YEAR,
  MIN_INPUT_YEAR,
} from '../../../shared/lib/jalali.js';

export function listMonthDayNumbers({ year, month }) {
  const firstDayNumber = convertJalaliToDayNumber({ year, month, day: 1 });
  return createRange(firstDayNumber, firstDayNumber + getJalaliMonthLength(year, month) - 1);
}

/** Returns Saturday-first weeks of seven day numbers, with null outside the month. */
export function buildMonthWeeks(yearMonth) {
  const dayNumbers = listMonthDayNumbers(yearMonth);
  const leadingCount = getWeekday(dayNumbers[0]);
  const weekCount = Math.ceil((leadingCount + dayNumbers.length) / DAYS_PER_WEEK);
  return createRange(0, weekCount - 1).map((weekIndex) =>
    createRange(0, DAYS_PER_WEEK - 1).map(
      (weekday) => dayNumbers[weekIndex * DAYS_PER_WEEK + weekday - leadingCount] ?? null,
    ),
  );
}

/**
 * Returns the day to select `monthCount` months from `yearMonth`: today if that month holds it,
 * and otherwise its first day. Returns null outside the years that a reminder can have.
 */
export function findDayInAdjacentMonth(yearMonth, monthCount, todayNumber) {
  const adjacentMonth = addJalaliMonths(yearMonth, monthCount);
  if (adjacentMonth.year < MIN_INPUT_YEAR || adjacentMonth.year > MAX_INPUT_YEAR) return null;
  const dayNumbers = listMonthDayNumbers(adjacentMonth);
  return dayNumbers.includes(todayNumber) ? todayNumber : dayNumbers[0];
}
