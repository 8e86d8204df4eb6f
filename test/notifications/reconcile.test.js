import { selectAllAlertRows } from '../../src/shared/database/alertRepository.js';
import { createRange } from '../../src/shared/lib/collections.js';
import { addLocalMinutes, MINUTES_PER_DAY } from '../../src/shared/lib/localDateTime.js';
import { buildReminder, NOW, NOW_INSTANT, DAILY } from '../support/builders.js';
import { createTestDevice } from './support/createTestDevice.js';

const REFILL_NOTICE = 'برای ادامهٔ یادآوری‌ها، یادانه را باز کنید';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

function listNoticeIndexes() {
  return device.alertScheduler
    .listScheduled()
    .flatMap(({ body }, index) => (body.includes(REFILL_NOTICE) ? [index] : []));
}

describe('a full window', () => {
  beforeEach(() => device.fillWindow());

  test('holds 60 distinct alerts after six launches', async () => {
    for (let launchCount = 0; launchCount < 6; launchCount += 1) await device.restartApp();

    expect(device.listPendingTimes()).toHaveLength(60);
    expect(new Set(device.listPendingTimes()).size).toBe(60);
  });

  test('publishes its last alert and that more follow', () => {
    expect(device.getStatus()).toMatchObject({
      scheduledUntil: '2027-01-20T12:00',
      hasUnscheduledOccurrences: true,
    });
  });

  test('keeps the refill notice on its last three alerts as it moves', async () => {
    await device.advanceTo('2027-01-09T09:30');

    expect(listNoticeIndexes()).toEqual([57, 58, 59]);
  });

  test('makes no call when a refill changes nothing', async () => {
    expect(await device.recordCalls(device.reconcileAlerts)).toEqual([]);
  });

  test('is replaced without a cancel by the first refill of a process', async () => {
    const calls = await device.recordCalls(device.restartApp);

    expect(calls.map(({ method }) => method)).toEqual(Array(60).fill('schedule'));
  });

  test('takes a one-off with one cancel, one addition and one moved notice', async () => {
    const calls = await device.recordCalls(() =>
      device.addReminder({ title: 'تماس', startAt: '2027-01-08T18:00' }),
    );

    expect(calls).toMatchObject([
      { method: 'cancel' },
      { method: 'schedule', title: 'تماس' },
      { method: 'schedule', body: expect.stringContaining(REFILL_NOTICE) },
    ]);
  });

  test('is refilled when an alert is received', async () => {
    await device.advanceTo('2027-01-09T08:00');

    expect(device.listPendingTimes().at(-1)).toBe('2027-01-21T08:00');
  });

  test('is armed again by the first start after a force-stop', async () => {
    device.alertScheduler.wipeAlarms();
    await device.restartApp();

    expect(device.alertScheduler.listArmed()).toHaveLength(60);
  });

  test('still rings on day 90 with only the background task running', async () => {
    for (const day of createRange(1, 90)) {
      device.killApp();
      await device.advanceTo(addLocalMinutes(NOW, day * MINUTES_PER_DAY));
      await device.runBackgroundTask();
    }

    expect(device.firedAlerts).toHaveLength(450);
    expect(device.listFiredTimes().at(-1)).toBe('2027-04-08T12:00');
  });

  test('keeps a week of fired rows', async () => {
    await device.advanceTo('2027-01-19T14:00');

    expect(await selectAllAlertRows(device.connection)).toHaveLength(60 + 7 * 5);
  });
});

describe('an edit', () => {
  test('from 16:00 to 17:50 leaves only 17:50 pending', async () => {
    const id = await device.addReminder({ startAt: '2027-01-08T16:00' });
    await device.editReminder(id, { startAt: '2027-01-08T17:50' });

    expect(device.listPendingTimes()).toEqual(['2027-01-08T17:50']);
  });

  test.each([
    [{ title: 'قرص' }, { title: 'قرص' }],
    [{ note: 'با آب' }, { body: expect.stringContaining('با آب') }],
    [{ melodyId: 'rain' }, { melodyId: 'rain' }],
  ])('of %j rewrites the pending alert', async (changes, expectedFields) => {
    await device.editReminder(await device.addReminder(), changes);

    expect(device.alertScheduler.listScheduled()).toMatchObject([expectedFields]);
  });

  test('of the digit style rewrites the alert and its button', async () => {
    await device.addReminder();
    await device.runtime.settingsStore.getState().updateSettings({ digitStyle: 'latin' });
    await device.runtime.alerts.waitUntilIdle();

    expect(device.alertScheduler.listScheduled()[0].body).toBe('شنبه 19 دی 1405، ساعت 09:00');
    expect(device.notifications.getLabels().snoozeTitle).toBe('10 دقیقه بعد');
  });
});

test.each(['pauseReminder', 'deleteReminder'])(
  '%s clears the pending and delivered alerts of that reminder only',
  async (actionName) => {
    const id = await device.addReminder({ repeat: DAILY });
    const otherId = await device.addReminder({ repeat: DAILY, occurrenceLimit: 2 });
    await device.advanceTo('2027-01-09T10:00');
    await device.runAction(actionName, id);

    expect(device.alertScheduler.listScheduled()).toMatchObject([{ reminderId: otherId }]);
    expect(device.notifications.listDelivered()).toMatchObject([{ reminderId: otherId }]);
  },
);

test('a schedule of exactly 60 alerts has no refill notice', async () => {
  await device.addReminder({ repeat: DAILY, occurrenceLimit: 60 });

  expect(listNoticeIndexes()).toEqual([]);
});

test('a reminder finishes after its last alert, without a new updatedAt', async () => {
  const id = await device.addReminder({ startAt: '2027-01-08T17:00' });
  await device.advanceTo('2027-01-08T17:00');

  expect(device.getReminder(id)).toMatchObject({
    status: 'finished',
    enabled: false,
    nextFireAt: null,
    updatedAt: NOW_INSTANT,
  });
});

describe('concurrent work', () => {
  test('calls during a running reconcile share one more reconcile', async () => {
    const pendingSpy = jest.spyOn(device.alertScheduler, 'pending');
    pendingSpy.mockImplementationOnce(async () => {
      createRange(1, 5).forEach(device.reconcileAlerts);
      return [];
    });
    device.reconcileAlerts();
    await device.runtime.alerts.waitUntilIdle();

    expect(pendingSpy).toHaveBeenCalledTimes(2);
  });

  test('a quick pause and resume leaves the alerts pending', async () => {
    const id = await device.addReminder({ repeat: DAILY });
    await Promise.all([
      device.runAction('pauseReminder', id),
      device.runAction('resumeReminder', id),
    ]);

    expect(device.alertScheduler.listArmed()).toHaveLength(60);
  });

  test('a delete in the middle of a reconcile leaves no alert and no error', async () => {
    const id = await device.addReminder({ repeat: DAILY });
    jest
      .spyOn(device.alertScheduler, 'cancel')
      .mockImplementationOnce(() => device.getStore().deleteReminder(id));
    await device.editReminder(id, { startAt: '2027-01-09T10:00' });

    expect(device.listPendingTimes()).toEqual([]);
    expect(device.crashReports).toEqual([]);
  });
});

test.each([10, 1000])('a refill of %i reminders makes four queries', async (reminderCount) => {
  await device.runAction('saveReminders', () =>
    createRange(1, reminderCount).map((index) =>
      buildReminder({ id: `reminder-${index}`, repeat: DAILY }),
    ),
  );
  const querySpy = jest.spyOn(device.connection, 'getAllAsync');
  await device.reconcileAlerts();

  expect(querySpy).toHaveBeenCalledTimes(4);
});
