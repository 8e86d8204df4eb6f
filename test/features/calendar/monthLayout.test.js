import {
  buildMonthWeeks,
  findDayInAdjacentMonth,
} from '../../../src/features/calendar/lib/monthLayout.js';
import { convertDayNumberToJalali } from '../../../src/shared/lib/jalali.js';

test('Dey 1405 starts on a Tuesday, in a week that starts on Saturday', () => {
  const [firstWeek] = buildMonthWeeks({ year: 1405, month: 10 });

  expect(
    firstWeek.map((dayNumber) => dayNumber && convertDayNumberToJalali(dayNumber).day),
  ).toEqual([null, null, null, 1, 2, 3, 4]);
});

test('Aban 1405, which starts on a Friday, takes six weeks', () => {
  expect(buildMonthWeeks({ year: 1405, month: 8 })).toHaveLength(6);
});

test.each([
  [{ year: 1300, month: 1 }, -1],
  [{ year: 1498, month: 12 }, 1],
])('there is no month beyond %j', (yearMonth, monthCount) => {
  expect(findDayInAdjacentMonth(yearMonth, monthCount, 0)).toBeNull();
});
