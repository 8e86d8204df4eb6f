import { buildBackupFile, readBackupFile } from '../../../src/features/backup/lib/backupFile.js';
import { createRange } from '../../../src/shared/lib/collections.js';
import { DEFAULT_SETTINGS } from '../../../src/shared/lib/settingsSchema.js';
import { buildReminder, NOW, NOW_INSTANT } from '../../support/builders.js';
import version1Backup from './version1Backup.json';

const TEXT = JSON.stringify(version1Backup);
const [RECORD] = version1Backup.reminders;

const readText = (text) => readBackupFile({ byteCount: text.length, readText: async () => text });
const readWithFields = (fields) => readText(JSON.stringify({ ...version1Backup, ...fields }));

function reverseKeys(_key, value) {
  const isObject = value !== null && typeof value === 'object' && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function buildFileOf(reminderCount, fields) {
  const reminder = buildReminder(fields);
  const reminders = createRange(1, reminderCount).map((number) => ({
    ...reminder,
    id: `id-${number}`,
  }));
  return buildBackupFile(
    { reminders, settings: DEFAULT_SETTINGS },
    { instant: NOW_INSTANT, localDateTime: NOW },
  );
}

test.each([
  ['as written', TEXT],
  ['with a byte order mark', `\uFEFF${TEXT}`],
  [
    'with tabs and CRLF',
    `${JSON.stringify(version1Backup, null, '\t')}\n`.replaceAll('\n', '\r\n'),
  ],
  ['with another key order', JSON.stringify(version1Backup, reverseKeys)],
])('reads a version 1 file %s', async (_, text) => {
  expect(await readText(text)).toEqual(version1Backup);
});

test.each([
  ['truncated', TEXT.slice(0, -20)],
  ['truncated', ''],
  ['foreign', '%PDF-1.7'],
  ['foreign', 'null'],
  ['foreign', '{"version":1,"reminders":[]}'],
  ['newerVersion', '{"format":"yadaneh-backup","version":2}'],
])('refuses with the code %s (case %#)', async (code, text) => {
  await expect(readText(text)).rejects.toMatchObject({ code });
});

test.each([
  ['id', 'a:b'],
  ['title', ' '],
  ['title', undefined],
  ['startAt', '2027-02-30T09:00'],
  ['startAt', '1900-01-01T09:00'],
  ['repeat', { kind: 'minutely', interval: 1 }],
  ['repeat', { kind: 'daily', interval: 0 }],
  ['repeat', { kind: 'weekdaysWeekly', interval: 1, weekdays: [7] }],
  ['endDate', '1405/11/31'],
  ['endDate', '1390/01/01'],
  ['occurrenceLimit', 5],
  ['advanceMinutes', [1]],
  ['melodyId', 3],
  ['note', null],
  ['contactTags', [{ id: 'x' }]],
  ['contactTags', [RECORD.contactTags[0], RECORD.contactTags[0]]],
  ['mode', 'other'],
  ['status', 'done'],
  ['skippedOccurrences', ['tomorrow']],
  ['snoozedUntil', 5],
  ['updatedAt', '2027-01-08'],
])('names the record and the field for %s = %j', async (field, value) => {
  const reminders = [RECORD, { ...RECORD, id: 'second', [field]: value }];

  await expect(readWithFields({ reminders })).rejects.toMatchObject({
    code: 'invalidReminder',
    values: { number: 2, field },
  });
});

test('names the settings when one is invalid', async () => {
  await expect(readWithFields({ settings: { defaultHour: 24 } })).rejects.toMatchObject({
    values: { field: 'settings' },
  });
});

test('refuses two reminders with one id', async () => {
  await expect(readWithFields({ reminders: [RECORD, RECORD] })).rejects.toMatchObject({
    code: 'duplicateId',
  });
});

test('refuses a file over 20 MB without reading it', async () => {
  const file = { byteCount: 20_000_001, readText: jest.fn() };

  await expect(readBackupFile(file)).rejects.toMatchObject({ code: 'tooLarge' });
  expect(file.readText).not.toHaveBeenCalled();
});

test('refuses 10,001 reminders before validating any', async () => {
  await expect(readWithFields({ reminders: Array(10_001).fill(0) })).rejects.toMatchObject({
    code: 'tooManyReminders',
  });
});

test('does not write a file of 10,001 reminders', () => {
  expect(() => buildFileOf(10_001)).toThrow('tooManyReminders');
});

test('does not write a file over 20 MB', () => {
  expect(() => buildFileOf(5000, { note: 'ی'.repeat(2000) })).toThrow('tooLarge');
});

test('names the file by its Jalali date', () => {
  expect(buildFileOf(1).fileName).toBe('yadaneh-1405-10-18.json');
});
