import { buildReminder, listJalaliDates } from '../../support/builders.js';

test.each([
  ['a leap year', '1403/12/28', ['1403/12/28', '1403/12/30', '1404/01/02']],
  ['a common year', '1404/12/28', ['1404/12/28', '1405/01/01', '1405/01/03']],
])('every 2 days crosses the end of %s', (_, startDate, expected) => {
  const reminder = buildReminder({
    jalaliStartAt: `${startDate} 09:00`,
    repeat: { kind: 'daily', interval: 2 },
  });

  expect(listJalaliDates(reminder, { maxCount: 3 })).toEqual(expected);
});
