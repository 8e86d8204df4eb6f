import { buildReminder, listJalaliDates } from '../../support/builders.js';

function listDates(startDate, ruleFields) {
  const repeat = { kind: 'nthWeekdayMonthly', interval: 1, weekday: 3, ...ruleFields };
  return listJalaliDates(buildReminder({ jalaliStartAt: `${startDate} 10:00`, repeat }), {
    maxCount: 2,
  });
}

test.each([
  [1, ['1405/10/01', '1405/11/06']],
  [2, ['1405/10/08', '1405/11/13']],
  [3, ['1405/10/15', '1405/11/20']],
  [4, ['1405/10/22', '1405/11/27']],
  ['last', ['1405/10/29', '1405/11/27']],
])('finds Tuesday with ordinal %s', (ordinal, expected) => {
  expect(listDates('1405/10/01', { ordinal })).toEqual(expected);
});

test("counts from the start month even when that month's day has passed", () => {
  expect(listDates('1405/10/18', { ordinal: 1, interval: 2 })).toEqual([
    '1405/12/04',
    '1406/02/07',
  ]);
});
