import { buildAlertWindow } from '../../../src/notifications/lib/alertWindow.js';
import { createRange } from '../../../src/shared/lib/collections.js';
import { addLocalMinutes } from '../../../src/shared/lib/localDateTime.js';
import { buildReminder, NOW, NOW_INSTANT } from '../../support/builders.js';

const now = { instant: NOW_INSTANT, localDateTime: NOW, timeZone: 'Asia/Tehran' };

function listWindowAlerts(reminders) {
  return buildAlertWindow(reminders, { now }).alerts;
}

test('holds the soonest 60 of 1,000 shuffled reminders', () => {
  const reminders = createRange(1, 1000).map((index) =>
    buildReminder({
      id: `reminder-${index}`,
      startAt: addLocalMinutes(NOW, 1 + ((index * 387) % 1000)),
    }),
  );

  expect(listWindowAlerts(reminders).map(({ occurrence }) => occurrence)).toEqual(
    createRange(1, 60).map((minuteCount) => addLocalMinutes(NOW, minuteCount)),
  );
});

test('includes the advance alert of an occurrence far beyond the window', () => {
  const alerts = listWindowAlerts([
    buildReminder({ repeat: { kind: 'hourly', interval: 1 } }),
    buildReminder({ id: 'cheque', startAt: '2027-02-07T15:00', advanceMinutes: [43200] }),
  ]);

  expect(alerts[0].notificationId).toBe('cheque:advance:2027-01-08T11:30:00.000Z');
});

test('drops an advance alert whose time has passed', () => {
  const reminder = buildReminder({ startAt: '2027-01-08T15:00', advanceMinutes: [10, 60] });

  expect(listWindowAlerts([reminder]).map(({ localFireAt }) => localFireAt)).toEqual([
    '2027-01-08T14:50',
    '2027-01-08T15:00',
  ]);
});

test('stays full when every advance alert coincides with an occurrence', () => {
  const reminder = buildReminder({
    repeat: { kind: 'daily', interval: 1 },
    advanceMinutes: [1440, 2880, 4320],
  });

  expect(listWindowAlerts([reminder]).map(({ kind }) => kind)).toEqual(
    Array(60).fill('occurrence'),
  );
});

test('leaves out a paused reminder', () => {
  expect(listWindowAlerts([buildReminder({ status: 'paused' })])).toEqual([]);
});
