import { createDatabase } from '../../../src/shared/database/createDatabase.js';
import {
  deleteReminderRow,
  selectAllReminders,
  upsertReminders,
} from '../../../src/shared/database/reminderRepository.js';
import { createRange } from '../../../src/shared/lib/collections.js';
import { buildContactTag, buildReminder } from '../../support/builders.js';
import { openTestConnection } from '../../support/openTestConnection.js';

let connection;
let database;

const writeReminders = (reminders) =>
  database.runTransaction(() => upsertReminders(connection, reminders));
const readReminders = () => database.runTransaction(selectAllReminders);

beforeEach(async () => {
  connection = await openTestConnection();
  database = createDatabase(async () => connection);
});

test('a new database is at user_version 1', async () => {
  await readReminders();

  expect(await connection.getAllAsync('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
});

test('refuses a database from a later release', async () => {
  await connection.execAsync('PRAGMA user_version = 2');

  await expect(readReminders()).rejects.toThrow('user_version 2 is newer');
});

test('opens on a later call after a failed one', async () => {
  database = createDatabase(
    jest.fn().mockRejectedValueOnce(new Error('Disk is full')).mockResolvedValue(connection),
  );
  await expect(readReminders()).rejects.toThrow('Disk is full');

  expect(await readReminders()).toEqual([]);
});

test('returns every field as it was written', async () => {
  const reminder = buildReminder({
    title: "'); DROP TABLE reminders; -- 💊",
    repeat: { kind: 'weekdaysWeekly', interval: 3, weekdays: [0, 4] },
    occurrenceLimit: 12,
    skippedOccurrences: ['2027-01-13T09:00'],
    advanceMinutes: [10, 1440],
    snoozedUntil: '2027-01-08T11:00:00.000Z',
    note: 'با @سارا\n?1 $x',
    contactTags: [buildContactTag({ phones: ['+۹۸ ۹۱۲'], emails: ['a@example.com'] })],
  });

  await writeReminders([reminder]);

  expect(await readReminders()).toEqual([reminder]);
});

test('writes more reminders than one statement has parameters for', async () => {
  await writeReminders(createRange(1, 2000).map((number) => buildReminder({ id: `id-${number}` })));

  expect(await readReminders()).toHaveLength(2000);
});

test('deleting a reminder deletes its tags', async () => {
  await writeReminders([buildReminder({ id: 'a', contactTags: [buildContactTag()] })]);

  await database.runTransaction(() => deleteReminderRow(connection, 'a'));

  expect(await connection.getAllAsync('SELECT * FROM contact_tags')).toEqual([]);
});

test('a failed transaction rolls back its own writes and no concurrent one', async () => {
  await Promise.allSettled([
    database.runTransaction(async () => {
      await upsertReminders(connection, [buildReminder({ id: 'failed' })]);
      throw new Error('Injected failure');
    }),
    writeReminders([buildReminder({ id: 'committed' })]),
  ]);

  expect(await readReminders()).toMatchObject([{ id: 'committed' }]);
});
