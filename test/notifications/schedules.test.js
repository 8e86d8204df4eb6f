import { serializeJalaliDateTime, DAILY } from '../support/builders.js';
import { createTestDevice } from './support/createTestDevice.js';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

function listPendingJalaliTimes() {
  return device.listPendingTimes().map(serializeJalaliDateTime);
}

test('every 8 hours from 18 Dey 22:00, 21 times, ends on 25 Dey 14:00', async () => {
  await device.addReminder({
    jalaliStartAt: '1405/10/18 22:00',
    repeat: { kind: 'hourly', interval: 8 },
    occurrenceLimit: 21,
  });

  expect(listPendingJalaliTimes().slice(20)).toEqual(['1405/10/25 14:00']);
});

test('monthly from 5 Bahman 1405, 36 times, ends on 5 Dey 1408', async () => {
  await device.addReminder({
    jalaliStartAt: '1405/11/05 09:00',
    repeat: { kind: 'monthly', interval: 1 },
    occurrenceLimit: 36,
  });

  expect(listPendingJalaliTimes().slice(35)).toEqual(['1408/10/05 09:00']);
});

test('the last day of each month follows the length of the month', async () => {
  await device.addReminder({
    jalaliStartAt: '1405/10/30 09:00',
    repeat: { kind: 'monthly', interval: 1, monthDay: 'last' },
  });

  expect(listPendingJalaliTimes().slice(1, 4)).toEqual([
    '1405/11/30 09:00',
    '1405/12/29 09:00',
    '1406/01/31 09:00',
  ]);
});

test('a birthday on 30 Esfand 1375 rings on the 29th until 1408', async () => {
  await device.addReminder({
    jalaliStartAt: '1375/12/30 09:00',
    repeat: { kind: 'yearly', interval: 1 },
  });

  expect(listPendingJalaliTimes().slice(0, 4)).toEqual([
    '1405/12/29 09:00',
    '1406/12/29 09:00',
    '1407/12/29 09:00',
    '1408/12/30 09:00',
  ]);
});

describe('a cheque on 2 Esfand with an advance alert of 3 days', () => {
  let id;

  beforeEach(async () => {
    id = await device.addReminder({
      title: 'چک',
      jalaliStartAt: '1405/12/02 09:00',
      advanceMinutes: [4320],
    });
  });

  test('alerts on 29 Bahman and on the day', () => {
    expect(listPendingJalaliTimes()).toEqual(['1405/11/29 09:00', '1405/12/02 09:00']);
  });

  test.each(['done', 'snooze'])('still falls due after %s on the advance alert', async (action) => {
    await device.advanceTo('2027-02-18T09:00');
    await device.respondToLastAlert(action);
    await device.advanceTo('2027-02-21T10:00');

    expect(device.firedAlerts.at(-1)).toMatchObject({ kind: 'occurrence', title: 'چک' });
    expect(device.findOverdue(id)).toEqual({ kind: 'occurrence', dueAt: '2027-02-21T09:00' });
  });

  test('stays overdue after a late Done on the advance alert', async () => {
    await device.advanceTo('2027-02-21T10:00');
    await device.notifications.respondToAlert(device.firedAlerts[0].notificationId, 'done');

    expect(device.findOverdue(id)).toMatchObject({ kind: 'occurrence' });
  });
});

describe('skipping the first of two occurrences', () => {
  let id;

  beforeEach(async () => {
    id = await device.addReminder({ repeat: DAILY, occurrenceLimit: 2, advanceMinutes: [30] });
    await device.runAction('skipOccurrence', id, '2027-01-09T09:00');
  });

  test('cancels its alerts and does not extend the count', () => {
    expect(device.listPendingTimes()).toEqual(['2027-01-10T08:30', '2027-01-10T09:00']);
  });

  test('is undone by restoring it', async () => {
    await device.runAction('restoreOccurrence', id, '2027-01-09T09:00');

    expect(device.listPendingTimes().slice(0, 2)).toEqual(['2027-01-09T08:30', '2027-01-09T09:00']);
  });
});
