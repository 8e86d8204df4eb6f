import { buildReminder, listJalaliDateTimes } from '../../support/builders.js';

const schedule = { jalaliStartAt: '1405/10/18 22:00', repeat: { kind: 'hourly', interval: 8 } };

test('runs across midnight', () => {
  expect(listJalaliDateTimes(buildReminder(schedule), { maxCount: 3 })).toEqual([
    '1405/10/18 22:00',
    '1405/10/19 06:00',
    '1405/10/19 14:00',
  ]);
});

test('stays on the wall clock over a DST change', () => {
  globalThis.setTimeZone('Europe/Stockholm');

  expect(
    listJalaliDateTimes(buildReminder(schedule), {
      afterDateTime: '2027-03-27T21:00',
      maxCount: 2,
    }),
  ).toEqual(['1406/01/07 22:00', '1406/01/08 06:00']);
});
