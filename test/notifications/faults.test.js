import { extractDraft } from '../../src/features/reminders/lib/draft.js';
import { DAILY } from '../support/builders.js';
import { createTestDevice } from './support/createTestDevice.js';
import { injectFaults, SCHEDULER_METHODS } from './support/injectFaults.js';

const DATABASE_METHODS = ['execAsync', 'runAsync', 'getAllAsync'];
const THREE_DAYS = { startAt: '2027-01-09T09:00', repeat: DAILY, occurrenceLimit: 3 };

/** Moves a reminder from 09:00 to 10:00, failing each call for which `shouldFail(stepIndex)`. */
async function runFaultySave(shouldFail) {
  const device = await createTestDevice();
  const id = await device.addReminder(THREE_DAYS);
  const draft = { ...extractDraft(device.getReminder(id)), startAt: '2027-01-09T10:00' };
  let stepCount = 0;
  // SQLite rolls back the open transaction of a killed process, so ROLLBACK never fails here.
  const shouldFailCall = (sql) => sql !== 'ROLLBACK' && shouldFail(stepCount++);
  const injections = [
    injectFaults(device.connection, DATABASE_METHODS, shouldFailCall),
    injectFaults(device.alertScheduler, SCHEDULER_METHODS, shouldFailCall),
  ];
  const [{ status }] = await Promise.allSettled([device.saveDraft(draft, id)]);
  injections.forEach(({ restoreMethods }) => restoreMethods());
  return { device, id, stepCount, isCommitted: status === 'fulfilled' };
}

test.each([
  ['one call fails', (failedIndex) => (stepIndex) => stepIndex === failedIndex],
  ['the process is killed', (failedIndex) => (stepIndex) => stepIndex >= failedIndex],
])(
  'the next start matches the committed data when %s at any step',
  async (_name, createFault) => {
    const { stepCount } = await runFaultySave(() => false);
    expect(stepCount).toBeGreaterThan(20);

    for (let failedIndex = 0; failedIndex < stepCount; failedIndex += 1) {
      const { device, id, isCommitted } = await runFaultySave(createFault(failedIndex));
      await device.restartApp();

      const time = isCommitted ? '10:00' : '09:00';
      expect([failedIndex, device.getReminder(id).startAt, device.listPendingTimes()]).toEqual([
        failedIndex,
        `2027-01-09T${time}`,
        [`2027-01-09T${time}`, `2027-01-10T${time}`, `2027-01-11T${time}`],
      ]);
    }
  },
  30_000,
);

describe('a single kind of fault', () => {
  let device;

  beforeEach(async () => {
    device = await createTestDevice();
  });

  test('one failed schedule call does not stop the rest', async () => {
    jest.spyOn(device.alertScheduler, 'schedule').mockRejectedValueOnce(new Error('Refused'));
    await device.addReminder(THREE_DAYS);

    expect(device.listPendingTimes()).toEqual(['2027-01-10T09:00', '2027-01-11T09:00']);
  });

  test('sixty failed schedule calls are reported once', async () => {
    injectFaults(device.alertScheduler, ['schedule']);
    await device.addReminder({ repeat: DAILY });

    expect(device.crashReports).toMatchObject([{ context: { operation: 'scheduleAlert' } }]);
  });

  test('failed cancel calls leave the free slots to the soonest alerts', async () => {
    const id = await device.addReminder({ repeat: DAILY });
    injectFaults(device.alertScheduler, ['cancel']);
    const calls = await device.recordCalls(() =>
      device.editReminder(id, { startAt: '2027-01-09T10:00' }),
    );

    expect(calls.map(({ fireAt }) => fireAt.slice(5, 10))).toEqual([
      '01-09',
      '01-10',
      '01-11',
      '01-12',
    ]);
  });

  test('a failed cancel after a zone change does not make an occurrence ring twice', async () => {
    await device.addReminder({ startAt: '2027-01-09T09:00' });
    injectFaults(device.alertScheduler, ['cancel']);
    globalThis.setTimeZone('Europe/Berlin');
    await device.reconcileAlerts();
    await device.advanceTo('2027-01-10T00:00');

    expect(device.firedAlerts).toHaveLength(1);
  });

  test('a full disk does not stop the refill', async () => {
    await device.fillWindow();
    injectFaults(device.connection, ['runAsync']);
    await device.advanceTo('2027-01-09T13:00');

    expect(device.listPendingTimes().at(-1)).toBe('2027-01-21T12:00');
  });

  test('a reconcile that cannot read resolves to false and is reported', async () => {
    injectFaults(device.connection, ['getAllAsync']);

    await expect(device.reconcileAlerts()).resolves.toBe(false);
    expect(device.crashReports).toMatchObject([{ context: { operation: 'reconcileAlerts' } }]);
  });

  test('a snooze whose write failed can be pressed again', async () => {
    await device.addReminder({ startAt: '2027-01-08T17:00' });
    await device.advanceTo('2027-01-08T17:00');
    const faults = injectFaults(device.connection, ['runAsync']);
    await device.respondToLastAlert('snooze');
    faults.restoreMethods();
    await device.respondToLastAlert('snooze');

    expect(device.listPendingTimes()).toEqual(['2027-01-08T17:10']);
  });
});
