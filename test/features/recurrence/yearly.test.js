import { buildReminder, listJalaliDates, NOW } from '../../support/builders.js';

test('30 Esfand falls on 29 Esfand in common years', () => {
  const reminder = buildReminder({
    jalaliStartAt: '1375/12/30 09:00',
    repeat: { kind: 'yearly', interval: 1 },
  });

  expect(listJalaliDates(reminder, { afterDateTime: NOW, maxCount: 4 })).toEqual([
    '1405/12/29',
    '1406/12/29',
    '1407/12/29',
    '1408/12/30',
  ]);
});

test('counts the interval from a start before 1970', () => {
  const reminder = buildReminder({
    jalaliStartAt: '1332/02/12 09:00',
    repeat: { kind: 'yearly', interval: 5 },
  });

  expect(listJalaliDates(reminder, { afterDateTime: NOW, maxCount: 2 })).toEqual([
    '1407/02/12',
    '1412/02/12',
  ]);
});
