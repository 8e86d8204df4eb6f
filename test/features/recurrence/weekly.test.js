import { buildReminder, listJalaliDates } from '../../support/builders.js';

test("every 2 weeks keeps the start's weekday", () => {
  const reminder = buildReminder({
    jalaliStartAt: '1405/10/22 09:00',
    repeat: { kind: 'weekly', interval: 2 },
  });

  expect(listJalaliDates(reminder, { maxCount: 3 })).toEqual([
    '1405/10/22',
    '1405/11/06',
    '1405/11/20',
  ]);
});
