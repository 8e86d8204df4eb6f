import { NOW, DAILY } from '../support/builders.js';
import { createTestDevice } from './support/createTestDevice.js';
import { injectFaults } from './support/injectFaults.js';

const HOURLY = { kind: 'hourly', interval: 1 };

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

async function changeTimeZone(timeZone) {
  globalThis.setTimeZone(timeZone);
  await device.reconcileAlerts();
}

describe('a daily 08:00', () => {
  let id;

  beforeEach(async () => {
    id = await device.addReminder({ startAt: '2027-01-09T08:00', repeat: DAILY });
  });

  test('rings once a day at 08:00 from Tehran to Berlin and back', async () => {
    await device.advanceTo('2027-01-09T09:00');
    await changeTimeZone('Europe/Berlin');
    await device.advanceTo('2027-01-11T20:00');
    await changeTimeZone('Asia/Tehran');
    await device.advanceTo('2027-01-12T23:00');

    expect(device.listFiredTimes()).toEqual([
      '2027-01-09T08:00',
      '2027-01-10T08:00',
      '2027-01-11T08:00',
      '2027-01-12T08:00',
    ]);
  });

  test('does not ring again after ringing before the app saw the new zone', async () => {
    device.killApp();
    globalThis.setTimeZone('Europe/Berlin');
    await device.advanceTo('2027-01-09T07:00');
    await device.startApp();
    await device.advanceTo('2027-01-10T23:00');

    expect(device.listFiredTimes()).toEqual(['2027-01-09T05:30', '2027-01-10T08:00']);
  });

  test('rings in Berlin if a force-stop kept it from ringing in Tehran', async () => {
    device.killApp();
    device.alertScheduler.wipeAlarms();
    await device.advanceTo('2027-01-09T10:00');
    globalThis.setTimeZone('Europe/Berlin');
    await device.startApp();
    await device.reconcileAlerts();

    expect(device.listPendingTimes()[0]).toBe('2027-01-09T08:00');
  });

  test('stores the new zone', async () => {
    await changeTimeZone('Europe/Berlin');

    expect(device.getReminder(id).timezone).toBe('Europe/Berlin');
  });

  describe('jumped over by travelling east', () => {
    beforeEach(async () => {
      await changeTimeZone('Europe/Berlin');
      await device.advanceTo('2027-01-09T07:00');
      await changeTimeZone('Asia/Tehran');
    });

    test('keeps its instant, across a restart too', async () => {
      await device.restartApp();
      await device.advanceTo('2027-01-10T23:00');

      expect(device.listFiredTimes()).toEqual(['2027-01-09T10:30', '2027-01-10T08:00']);
    });

    test('is cancelled by Done inside the app', async () => {
      await device.runAction('acknowledgeReminders', [id]);

      expect(device.listPendingTimes()[0]).toBe('2027-01-10T08:00');
    });
  });
});

describe("when Berlin's 13:00 occurrence and Dubai's 16:00 advance alert are one instant", () => {
  const SHARED_INSTANT = '2027-01-09T12:00:00.000Z';
  const FIELDS = {
    startAt: '2027-01-09T13:00',
    repeat: { kind: 'hourly', interval: 5 },
    occurrenceLimit: 2,
    advanceMinutes: [120],
  };

  const listKindsAtSharedInstant = () =>
    device.firedAlerts.filter(({ fireAt }) => fireAt === SHARED_INSTANT).map(({ kind }) => kind);

  beforeEach(async () => {
    await changeTimeZone('Europe/Berlin');
    device.moveToBackground();
  });

  test('only the occurrence rings if a failed cancel kept it there', async () => {
    await device.addReminder(FIELDS);
    const faults = injectFaults(device.alertScheduler, ['cancel']);
    await changeTimeZone('Asia/Dubai');
    faults.restoreMethods();
    await device.advanceTo('2027-01-09T13:30');
    await device.reconcileAlerts();
    await device.advanceTo('2027-01-09T17:00');

    expect(listKindsAtSharedInstant()).toEqual(['occurrence']);
  });

  test('the advance alert rings if the occurrence was never scheduled', async () => {
    const faults = injectFaults(device.alertScheduler, ['pending']);
    await device.addReminder(FIELDS);
    faults.restoreMethods();
    await device.advanceTo('2027-01-09T10:30');
    await changeTimeZone('Asia/Dubai');
    await device.advanceTo('2027-01-09T17:00');

    expect(listKindsAtSharedInstant()).toEqual(['advance']);
  });
});

describe('in Stockholm', () => {
  beforeEach(() => changeTimeZone('Europe/Stockholm'));

  test('a daily 20:00 stays 20:00 over 28 March 2027', async () => {
    await device.addReminder({ startAt: '2027-03-27T20:00', repeat: DAILY });
    device.killApp();
    await device.advanceTo('2027-03-28T23:00');

    expect(device.firedAlerts).toMatchObject([
      { firedAt: '2027-03-27T20:00', fireAt: '2027-03-27T19:00:00.000Z' },
      { firedAt: '2027-03-28T20:00', fireAt: '2027-03-28T18:00:00.000Z' },
    ]);
  });

  test('a skipped 02:30 rings at 03:30, though the app opened at 03:10', async () => {
    await device.addReminder({ startAt: '2027-03-28T02:30' });
    await device.advanceTo('2027-03-28T03:10');
    await device.restartApp();
    await device.advanceTo('2027-03-28T05:00');

    expect(device.listFiredTimes()).toEqual(['2027-03-28T03:30']);
  });

  test('an hourly reminder rings once when 02:00 and 03:00 are the same instant', async () => {
    await device.addReminder({ startAt: '2027-03-28T01:00', repeat: HOURLY, occurrenceLimit: 3 });

    expect(device.listPendingTimes()).toEqual(['2027-03-28T01:00', '2027-03-28T03:00']);
  });

  test('an advance alert inside the skipped hour still precedes its occurrence', async () => {
    await device.addReminder({ startAt: '2027-03-28T03:10', advanceMinutes: [30] });

    expect(device.listPendingTimes()).toEqual(['2027-03-28T01:40', '2027-03-28T03:10']);
  });

  test('a repeated 02:30 rings the first time only', async () => {
    await device.addReminder({ startAt: '2027-10-31T02:30' });
    await device.advanceToInstant('2027-10-31T01:15:00.000Z');
    await device.restartApp();
    await device.advanceTo('2027-10-31T05:00');

    expect(device.firedAlerts).toMatchObject([{ fireAt: '2027-10-31T00:30:00.000Z' }]);
  });
});

describe('a one-off answered while the clock was a day ahead', () => {
  let id;

  beforeEach(async () => {
    id = await device.addReminder({ startAt: '2027-01-09T09:00' });
    await device.advanceTo('2027-01-09T14:20');
    await device.respondToLastAlert('done');
    await device.setTime(NOW);
    await device.reconcileAlerts();
  });

  test('is active and pending once the clock is corrected', () => {
    expect(device.getReminder(id).status).toBe('active');
    expect(device.listPendingTimes()).toEqual(['2027-01-09T09:00']);
  });

  test('can be snoozed when it rings again', async () => {
    await device.advanceTo('2027-01-09T09:00');
    await device.respondToLastAlert('snooze');

    expect(device.listPendingTimes()).toEqual(['2027-01-09T09:10']);
  });
});

test('a reminder answered while the clock was a year ahead can be overdue again', async () => {
  const id = await device.addReminder({ startAt: '2027-01-09T09:00', repeat: DAILY });
  await device.setTime('2028-01-08T14:20');
  await device.runAction('acknowledgeReminders', [id]);
  await device.setTime(NOW);
  await device.reconcileAlerts();
  await device.advanceTo('2027-01-09T10:00');

  expect(device.findOverdue(id)).toEqual({ kind: 'occurrence', dueAt: '2027-01-09T09:00' });
});
