import {
  array,
  assert,
  asyncProperty,
  boolean,
  constantFrom,
  integer,
  nat,
  option,
  record,
  string,
  subarray,
} from 'fast-check';
import { createRuntime } from '../../../src/app/createRuntime.js';
import { loadStores } from '../../../src/app/loadStores.js';
import { buildBackupFile, readBackupFile } from '../../../src/features/backup/lib/backupFile.js';
import { restoreBackup } from '../../../src/features/backup/lib/restoreBackup.js';
import { listOverdueReminders } from '../../../src/features/reminders/lib/overdueReminders.js';
import { selectAllReminders } from '../../../src/shared/database/reminderRepository.js';
import { selectSettings } from '../../../src/shared/database/settingsRepository.js';
import { readClock } from '../../../src/shared/lib/clock.js';
import { addLocalMinutes } from '../../../src/shared/lib/localDateTime.js';
import { repeatRuleArbitrary } from '../../support/arbitraries.js';
import { buildContactTag, buildReminder, NOW } from '../../support/builders.js';
import { createTestServices } from '../../support/createTestServices.js';

const EARLIER_INSTANT = '2027-01-01T00:00:00.000Z';

async function startRuntime(options) {
  const runtime = createRuntime(await createTestServices(options));
  await loadStores(runtime);
  await runtime.alerts.reconcileAlerts();
  return runtime;
}

async function readState({ database, alerts, services }) {
  await alerts.waitUntilIdle();
  return {
    reminders: await database.runTransaction(selectAllReminders),
    settings: await database.runTransaction(selectSettings),
    pendingAlerts: services.alertScheduler.listScheduled(),
  };
}

async function copyByBackup(source, target) {
  const { text } = buildBackupFile(await readState(source), readClock(source.services.clock));
  await restoreBackup(await readBackupFile({ byteCount: 0, readText: async () => text }), target);
  return readState(target);
}

async function mergeReminders({ restored, local }) {
  const source = await startRuntime({ reminders: restored, settings: { defaultHour: 6 } });
  return copyByBackup(source, await startRuntime({ reminders: local }));
}

describe('for any app', () => {
  const reminderFields = record({
    text: string({ unit: 'grapheme', maxLength: 20 }),
    startOffset: integer({ min: -1_000_000, max: 100_000 }),
    repeat: option(repeatRuleArbitrary),
    end: constantFrom({}, { endDate: '1406/06/31' }, { occurrenceLimit: 36 }),
    advanceMinutes: subarray([5, 60, 4320]),
    isPaused: boolean(),
    isTagged: boolean(),
    isSnoozed: boolean(),
  }).map(({ text, startOffset, repeat, end, advanceMinutes, isPaused, isTagged, isSnoozed }) => {
    const startAt = addLocalMinutes(NOW, startOffset);
    return {
      title: `«${text}»`,
      startAt,
      repeat,
      ...(repeat && { ...end, skippedOccurrences: [startAt] }),
      advanceMinutes,
      status: isPaused ? 'paused' : 'active',
      snoozedUntil: isSnoozed && !isPaused ? '2027-01-08T11:00:00.000Z' : null,
      note: `@سارا ${text}\n`,
      contactTags: isTagged
        ? [buildContactTag({ phones: ['+۹۸ ۹۱۲'], emails: ['a@example.com'] })]
        : [],
    };
  });
  const appArbitrary = record({
    reminders: array(reminderFields, { maxLength: 8 }).map((list) =>
      list.map((fields, index) => buildReminder({ id: `id-${index}`, ...fields })),
    ),
    settings: record({
      defaultHour: nat(23),
      digitStyle: constantFrom('fa', 'latin'),
      defaultMelodyId: constantFrom('santur', 'dawn'),
    }),
  });

  test('a restore into an empty app gives the same reminders, tags, settings and alerts', async () => {
    await assert(
      asyncProperty(appArbitrary, async (options) => {
        const source = await startRuntime(options);

        expect(await copyByBackup(source, await startRuntime())).toEqual(await readState(source));
      }),
      { numRuns: 40 },
    );
  });

  test('a second restore changes nothing', async () => {
    await assert(
      asyncProperty(appArbitrary, async (options) => {
        const source = await startRuntime(options);
        const target = await startRuntime();
        const firstState = await copyByBackup(source, target);

        expect(await copyByBackup(source, target)).toEqual(firstState);
      }),
      { numRuns: 40 },
    );
  });
});

test('a later restored version wins, with its tags', async () => {
  const restored = buildReminder({
    note: '@بابا',
    contactTags: [buildContactTag({ displayName: 'بابا' })],
  });
  const local = buildReminder({
    note: '@سارا',
    contactTags: [buildContactTag()],
    updatedAt: EARLIER_INSTANT,
  });

  expect((await mergeReminders({ restored: [restored], local: [local] })).reminders).toEqual([
    restored,
  ]);
});

test('a later local version stays', async () => {
  const restored = [buildReminder({ title: 'قدیمی', updatedAt: EARLIER_INSTANT })];
  const local = [buildReminder()];

  expect((await mergeReminders({ restored, local })).reminders).toEqual(local);
});

test('the local snooze and acknowledgement stay', async () => {
  const alertState = {
    snoozedUntil: '2027-01-08T12:00:00.000Z',
    acknowledgedAt: '2027-01-05T10:00',
  };
  const local = [buildReminder({ ...alertState, updatedAt: EARLIER_INSTANT })];

  const { reminders } = await mergeReminders({
    restored: [buildReminder({ title: 'تازه' })],
    local,
  });

  expect(reminders).toMatchObject([{ title: 'تازه', ...alertState }]);
});

test('a restored pause cancels the local snooze', async () => {
  const local = [
    buildReminder({ snoozedUntil: '2027-01-08T12:00:00.000Z', updatedAt: EARLIER_INSTANT }),
  ];

  const { reminders } = await mergeReminders({
    restored: [buildReminder({ status: 'paused' })],
    local,
  });

  expect(reminders).toMatchObject([{ snoozedUntil: null }]);
});

test('a reminder that the file lacks stays', async () => {
  const local = [buildReminder()];

  expect((await mergeReminders({ restored: [], local })).reminders).toEqual(local);
});

test('an app with reminders keeps its settings', async () => {
  expect(
    (await mergeReminders({ restored: [], local: [buildReminder()] })).settings.defaultHour,
  ).toBe(9);
});

test('a newly restored reminder is not overdue', async () => {
  const overdueReminder = buildReminder({
    jalaliStartAt: '1405/10/10 09:00',
    acknowledgedAt: '2026-12-01T00:00',
    snoozedUntil: EARLIER_INSTANT,
  });
  const target = await startRuntime();

  const { reminders } = await copyByBackup(
    await startRuntime({ reminders: [overdueReminder] }),
    target,
  );

  expect(listOverdueReminders(reminders, readClock(target.services.clock))).toEqual([]);
});

test('a write that fails midway changes nothing', async () => {
  const source = await startRuntime({
    reminders: [buildReminder({ note: '@سارا', contactTags: [buildContactTag()] })],
    settings: { defaultHour: 6 },
  });
  const target = await startRuntime();
  const initialState = await readState(target);
  await target.database.runTransaction((connection) =>
    connection.execAsync(
      "CREATE TRIGGER fault BEFORE INSERT ON contact_tags BEGIN SELECT RAISE(ABORT, 'Disk is full'); END",
    ),
  );

  await expect(copyByBackup(source, target)).rejects.toThrow('Disk is full');

  expect(await readState(target)).toEqual(initialState);
});
