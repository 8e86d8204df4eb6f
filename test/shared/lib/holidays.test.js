import { holidays } from '../../../src/shared/i18n/fa/holidays.js';
import { LUNAR_HOLIDAYS_BY_YEAR, SOLAR_HOLIDAYS } from '../../../src/shared/lib/holidayTables.js';
import { listHolidayIds } from '../../../src/shared/lib/holidays.js';
import { convertJalaliToDayNumber, parseJalaliDate } from '../../../src/shared/lib/jalali.js';

test.each([
  ['a lunar holiday', '1405/10/16', ['mabath']],
  ['two holidays on one day', '1405/01/01', ['nowruz', 'eidFitr']],
  ['a solar holiday outside the lunar table', '1450/11/22', ['revolutionDay']],
  ['no holiday on a plain Friday', '1405/10/18', []],
])('finds %s', (_, date, expectedIds) => {
  expect(listHolidayIds(convertJalaliToDayNumber(parseJalaliDate(date)))).toEqual(expectedIds);
});

test('the tables and the names have the same ids', () => {
  const tables = [SOLAR_HOLIDAYS, ...Object.values(LUNAR_HOLIDAYS_BY_YEAR)];

  expect(new Set(tables.flatMap(Object.values))).toEqual(new Set(Object.keys(holidays)));
});

test.each(Object.keys(LUNAR_HOLIDAYS_BY_YEAR))('%s has all 17 lunar holidays', (year) => {
  expect(new Set(Object.values(LUNAR_HOLIDAYS_BY_YEAR[year])).size).toBe(17);
});
