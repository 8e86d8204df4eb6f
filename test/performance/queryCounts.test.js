import { createRuntime } from '../../src/app/createRuntime.js';
import { loadStores } from '../../src/app/loadStores.js';
import { restoreBackup } from '../../src/features/backup/lib/restoreBackup.js';
import { convertToInstant } from '../../src/shared/lib/instant.js';
import { addLocalMinutes, MINUTES_PER_DAY } from '../../src/shared/lib/localDateTime.js';
import { buildDraft, NOW } from '../support/builders.js';
import { createTestServices } from '../support/createTestServices.js';
import { generateReminders } from './generateData.js';

/** Launches a device that stores `reminders`, then counts the queries of `performAction`. */
async function countQueries(reminders, performAction) {
  const services = await createTestServices({ reminders });
  services.notifications.setPermission({ isGranted: true, canAskAgain: true });
  const runtime = createRuntime(services);
  await loadStores(runtime);
  await runtime.alerts.reconcileAlerts();
  const connection = await services.openDatabase();
  const readSpy = jest.spyOn(connection, 'getAllAsync');
  const writeSpy = jest.spyOn(connection, 'runAsync');

  await performAction(runtime);
  await runtime.alerts.waitUntilIdle();

  expect(services.crashReports).toEqual([]);
  return { readCount: readSpy.mock.calls.length, writeCount: writeSpy.mock.calls.length };
}

function countRestoreQueries(reminders) {
  return countQueries([], (runtime) => restoreBackup({ reminders, settings: {} }, runtime));
}

describe.each([100, 1000])('with %d reminders', (reminderCount) => {
  const reminders = generateReminders(reminderCount);

  test('the start-up load takes 3 reads', async () => {
    expect(await countQueries(reminders, loadStores)).toEqual({ readCount: 3, writeCount: 0 });
  });

  test('a reconcile that changes nothing takes 4 reads', async () => {
    const counts = await countQueries(reminders, ({ alerts }) => alerts.reconcileAlerts());

    expect(counts).toEqual({ readCount: 4, writeCount: 0 });
  });

  test('a reconcile after a week takes 10 reads', async () => {
    const { readCount } = await countQueries(reminders, async ({ services, alerts }) => {
      await services.clock.setInstant(convertToInstant(addLocalMinutes(NOW, 7 * MINUTES_PER_DAY)));
      await alerts.reconcileAlerts();
    });

    expect(readCount).toBe(10);
  });

  test('a save with its reconcile takes 8 reads and 4 writes', async () => {
    const draft = buildDraft({ startAt: addLocalMinutes(NOW, 5) });

    const counts = await countQueries(reminders, ({ reminderStore }) =>
      reminderStore.getState().saveDraft(draft),
    );

    expect(counts).toEqual({ readCount: 8, writeCount: 4 });
  });

  test('a restore with its reconcile takes 9 reads', async () => {
    expect((await countRestoreQueries(reminders)).readCount).toBe(9);
  });
});

test('a restore of 1,000 reminders writes them in batches', async () => {
  expect((await countRestoreQueries(generateReminders(1000))).writeCount).toBeLessThanOrEqual(10);
});
