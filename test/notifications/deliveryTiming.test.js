import { createTestDevice } from './support/createTestDevice.js';

const DUE_AT = '2027-01-08T17:00';
const DUE_INSTANT = '2027-01-08T13:30:00.000Z';
const SECOND_BEFORE_DUE = '2027-01-08T13:29:59.000Z';

let device;
let id;

beforeEach(async () => {
  device = await createTestDevice();
  id = await device.addReminder({ startAt: DUE_AT });
});

describe('an alarm that the OS has delayed', () => {
  beforeEach(() => device.setTime('2027-01-08T17:05'));

  test('still rings after a restart, though its reminder has finished', async () => {
    await device.restartApp();
    await device.alertScheduler.fireDueAlerts();

    expect(device.notifications.listDelivered()).toMatchObject([{ fireAt: DUE_INSTANT }]);
  });

  test('counts towards the 64 pending alerts', async () => {
    await device.setTime('2027-01-08T16:00');
    for (let count = 1; count < 10; count += 1) await device.addReminder({ startAt: DUE_AT });
    await device.setTime('2027-01-08T17:05');
    await device.fillWindow();

    expect(device.listPendingTimes().filter((time) => time > DUE_AT)).toHaveLength(54);
    expect(device.getStatus().scheduledUntil).toBe('2027-01-19T11:00');
  });

  test.each([
    ['an hour', () => device.setTime('2027-01-08T18:01')],
    ['an edit', () => device.editReminder(id, { title: 'قرص' })],
    ['Done inside the app', () => device.runAction('acknowledgeReminders', [id])],
  ])('is cancelled after %s', async (_name, performAction) => {
    await performAction();
    await device.reconcileAlerts();

    expect(device.listPendingTimes()).toEqual([]);
  });
});

test('an alert rings if a force-stopped app is opened 30 seconds before it', async () => {
  device.alertScheduler.wipeAlarms();
  await device.clock.setInstant('2027-01-08T13:29:30.000Z');
  await device.restartApp();
  await device.advanceTo(DUE_AT);

  expect(device.listFiredTimes()).toEqual([DUE_AT]);
});

describe('an alert due within ten seconds', () => {
  beforeEach(() => device.clock.setInstant(SECOND_BEFORE_DUE));

  test('is left alone by the first refill of a process', async () => {
    expect(await device.recordCalls(device.restartApp)).toEqual([]);
  });

  test('is not scheduled again when it is received early', async () => {
    await device.alertScheduler.fire(device.alertScheduler.listScheduled()[0].notificationId);

    expect(device.listPendingTimes()).toEqual([]);
  });

  test('is not rewritten if it falls due in the middle of a reconcile', async () => {
    jest
      .spyOn(device.notifications, 'configureAlerts')
      .mockImplementation(() => device.clock.setInstant(DUE_INSTANT));
    await device.runtime.settingsStore.getState().updateSettings({ digitStyle: 'latin' });
    await device.runtime.alerts.waitUntilIdle();

    expect(device.listPendingTimes()).toEqual([DUE_AT]);
  });
});

test('an alert that fell due while the phone was off shows as overdue', async () => {
  device.killApp();
  await device.setTime('2027-01-08T19:00');
  device.alertScheduler.restoreAlarms();
  await device.startApp();

  expect(device.findOverdue(id)).toEqual({ kind: 'occurrence', dueAt: DUE_AT });
});
