// A rule sequence numbers the date-times of a repeat rule, ignoring its end:
//   getMinuteNumber(index)       the date-time at `index`, computed from the start and never from
//                                its predecessor. The first indexes may precede the start.
//   estimateIndex(minuteNumber)  an index at or shortly before the first one after `minuteNumber`.
import { compareNumbers } from '../../../shared/lib/collections.js';
import { DAYS_PER_WEEK, findWeekdayOnOrAfter, getWeekday } from '../../../shared/lib/dayNumber.js';
import {
  addJalaliMonths,
  convertDayNumberToJalali,
  convertJalaliToDayNumber,
  getJalaliMonthLength,
  MONTHS_PER_YEAR,
} from '../../../shared/lib/jalali.js';
import {
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  MINUTES_PER_WEEK,
} from '../../../shared/lib/localDateTime.js';

function createFixedStepSequence(startMinute, stepMinutes) {
  return {
    getMinuteNumber: (index) => startMinute + index * stepMinutes,
    estimateIndex: (minuteNumber) => Math.floor((minuteNumber - startMinute) / stepMinutes),
  };
}

function createWeekdaySequence(startMinute, { interval, weekdays }) {
  const sortedWeekdays = [...weekdays].sort(compareNumbers);
  const startWeekday = getWeekday(Math.floor(startMinute / MINUTES_PER_DAY));
  const saturdays = createFixedStepSequence(
    startMinute - startWeekday * MINUTES_PER_DAY,
    interval * MINUTES_PER_WEEK,
  );
  return {
    getMinuteNumber: (index) =>
      saturdays.getMinuteNumber(Math.floor(index / weekdays.length)) +
      sortedWeekdays[index % weekdays.length] * MINUTES_PER_DAY,
    estimateIndex: (minuteNumber) => saturdays.estimateIndex(minuteNumber) * weekdays.length,
  };
}

function findDayNumberInMonth({ year, month }, repeat, startDay) {
  const dayBeforeMonth = convertJalaliToDayNumber({ year, month, day: 1 }) - 1;
  const monthLength = getJalaliMonthLength(year, month);
  if (repeat.kind === 'nthWeekdayMonthly') {
    const latestDay = repeat.ordinal === 'last' ? monthLength : repeat.ordinal * DAYS_PER_WEEK;
    return findWeekdayOnOrAfter(dayBeforeMonth + latestDay - DAYS_PER_WEEK + 1, repeat.weekday);
  }
  if (repeat.monthDay === 'last') return dayBeforeMonth + monthLength;
  return dayBeforeMonth + Math.min(startDay, monthLength);
}

function createMonthSequence(startMinute, stepMonths, repeat) {
  const startDayNumber = Math.floor(startMinute / MINUTES_PER_DAY);
  const minuteOfDay = startMinute - startDayNumber * MINUTES_PER_DAY;
  const startDate = convertDayNumberToJalali(startDayNumber);
  return {
    getMinuteNumber(index) {
      const month = addJalaliMonths(startDate, index * stepMonths);
      return findDayNumberInMonth(month, repeat, startDate.day) * MINUTES_PER_DAY + minuteOfDay;
    },
    estimateIndex(minuteNumber) {
      const { year, month } = convertDayNumberToJalali(Math.floor(minuteNumber / MINUTES_PER_DAY));
      const elapsedMonths = (year - startDate.year) * MONTHS_PER_YEAR + month - startDate.month;
      return Math.floor(elapsedMonths / stepMonths);
    },
  };
}

export function createRuleSequence(startMinute, repeat) {
  switch (repeat.kind) {
    case 'hourly':
      return createFixedStepSequence(startMinute, repeat.interval * MINUTES_PER_HOUR);
    case 'daily':
      return createFixedStepSequence(startMinute, repeat.interval * MINUTES_PER_DAY);
    case 'weekly':
      return createFixedStepSequence(startMinute, repeat.interval * MINUTES_PER_WEEK);
    case 'weekdaysWeekly':
      return createWeekdaySequence(startMinute, repeat);
    case 'monthly':
    case 'nthWeekdayMonthly':
      return createMonthSequence(startMinute, repeat.interval, repeat);
    case 'yearly':
      return createMonthSequence(startMinute, repeat.interval * MONTHS_PER_YEAR, repeat);
    default:
      throw new RangeError(`Unknown repeat.kind: ${repeat.kind}`);
  }
}
