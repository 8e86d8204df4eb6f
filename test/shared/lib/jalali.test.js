import { dequal } from 'dequal/lite';
import { convertGregorianToDayNumber, getWeekday } from '../../../src/shared/lib/dayNumber.js';
import {
  addJalaliMonths,
  convertToGregorian,
  convertToJalali,
  getJalaliMonthLength,
} from '../../../src/shared/lib/jalali.js';
import { listOracleDays } from '../../support/persianCalendarOracle.js';

describe("every day of 1300 to 1498, against Node's Persian calendar", () => {
  const days = listOracleDays('1921-03-21', '2120-03-20');

  test('the range is complete', () => {
    expect([days[0].jalali, days.at(-1).jalali]).toEqual([
      { year: 1300, month: 1, day: 1 },
      { year: 1498, month: 12, day: 30 },
    ]);
  });

  test('converts to Jalali', () => {
    expect(days.filter((day) => !dequal(convertToJalali(day.gregorian), day.jalali))).toEqual([]);
  });

  test('converts to Gregorian', () => {
    expect(days.filter((day) => !dequal(convertToGregorian(day.jalali), day.gregorian))).toEqual(
      [],
    );
  });

  test('has the right weekday', () => {
    expect(
      days.filter((day) => getWeekday(convertGregorianToDayNumber(day.gregorian)) !== day.weekday),
    ).toEqual([]);
  });
});

test.each([
  [1403, 30],
  [1404, 29],
  [1407, 29],
  [1408, 30],
])('Esfand %i has %i days', (year, expectedLength) => {
  expect(getJalaliMonthLength(year, 12)).toBe(expectedLength);
});

test.each([
  [1404, 12, 30],
  [1405, 11, 31],
  [1405, 1, 32],
  [1405, 1, 0],
  [1405, 0, 1],
  [1405, 13, 1],
  [1405, 1, 1.5],
  [NaN, 1, 1],
  [0, 12, 29],
  [9378, 1, 1],
])('convertToGregorian refuses %d/%d/%d', (year, month, day) => {
  expect(() => convertToGregorian({ year, month, day })).toThrow(RangeError);
});

test.each([
  [2027, 2, 29],
  [2100, 2, 29],
  [2027, 4, 31],
  [2027, 13, 1],
  [2027, 1, 1.5],
  [622, 3, 20],
  [9999, 3, 21],
])('convertToJalali refuses %d-%d-%d', (year, month, day) => {
  expect(() => convertToJalali({ year, month, day })).toThrow(RangeError);
});

test.each([
  [3, { year: 1406, month: 1 }],
  [-10, { year: 1404, month: 12 }],
])('adding %i months to Dey 1405 crosses the year', (monthCount, expected) => {
  expect(addJalaliMonths({ year: 1405, month: 10 }, monthCount)).toEqual(expected);
});
