import { createRuntime } from '../../src/app/createRuntime.js';
import { loadStores } from '../../src/app/loadStores.js';
import { startLifecycle } from '../../src/app/startLifecycle.js';
import { buildReminder, NOW_INSTANT } from '../support/builders.js';
import { createTestServices } from '../support/createTestServices.js';

const NEXT_MINUTE_INSTANT = '2027-01-08T10:51:00.000Z';

let runtime;

async function startWithReminder(fields) {
  runtime = createRuntime(await createTestServices({ reminders: [buildReminder(fields)] }));
  await loadStores(runtime);
  startLifecycle(runtime);
  await runtime.alerts.waitUntilIdle();
}

async function emitMinuteTick(instant) {
  await runtime.services.clock.setInstant(instant);
  await runtime.alerts.waitUntilIdle();
}

const getStatus = () => runtime.reminderStore.getState().reminders[0].status;

test('a reminder finishes as its time passes, with no notification', async () => {
  await startWithReminder({ jalaliStartAt: '1405/10/18 14:21' });

  await emitMinuteTick(NEXT_MINUTE_INSTANT);

  expect(getStatus()).toBe('finished');
});

test('correcting the clock makes a finished reminder active again', async () => {
  await startWithReminder();
  await emitMinuteTick('2028-01-08T10:50:00.000Z');

  await emitMinuteTick(NOW_INSTANT);

  expect(getStatus()).toBe('active');
});

test('a zone change moves the alerts at the next minute', async () => {
  await startWithReminder();
  globalThis.setTimeZone('Europe/Berlin');

  await emitMinuteTick(NEXT_MINUTE_INSTANT);

  expect(await runtime.services.alertScheduler.pending()).toMatchObject([
    { fireAt: '2027-01-09T08:00:00.000Z' },
  ]);
});

test('an ordinary minute reads nothing from the database', async () => {
  await startWithReminder();
  const runTransaction = jest.spyOn(runtime.database, 'runTransaction');

  await emitMinuteTick(NEXT_MINUTE_INSTANT);

  expect(runTransaction).not.toHaveBeenCalled();
});
