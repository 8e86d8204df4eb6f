// Each function throws a BackupError for a file that cannot be restored.
import * as v from 'valibot';
import { serializeJalaliDate } from '../../../shared/lib/jalali.js';
import { getJalaliFields } from '../../../shared/lib/localDateTime.js';
import { BackupError } from './BackupError.js';
import { BACKUP_FORMAT, BACKUP_VERSION, backupSchema } from './backupSchema.js';

const MAX_BYTE_COUNT = 20_000_000;
const MAX_REMINDER_COUNT = 10_000;

function checkByteCount(byteCount) {
  if (byteCount > MAX_BYTE_COUNT) throw new BackupError('tooLarge');
}

function createIssueError({ path, message }) {
  if (message === 'duplicateId') return new BackupError('duplicateId');
  const [rootKey, reminderIndex, field] = path.map(({ key }) => key);
  return rootKey === 'reminders' && field !== undefined
    ? new BackupError('invalidReminder', { number: reminderIndex + 1, field })
    : new BackupError('invalidField', { field: rootKey });
}

function validateBackup(document) {
  if (document?.format !== BACKUP_FORMAT) throw new BackupError('foreign');
  if (document.version > BACKUP_VERSION) throw new BackupError('newerVersion');
  if (document.reminders?.length > MAX_REMINDER_COUNT) throw new BackupError('tooManyReminders');
  const { output, issues } = v.safeParse(backupSchema, document, { abortEarly: true });
  if (issues) throw createIssueError(issues[0]);
  return output;
}

function parseJson(text) {
  try {
    // `trim` also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    throw new BackupError(
      text.trim() === '' || text.includes(BACKUP_FORMAT) ? 'truncated' : 'foreign',
    );
  }
}

/** Returns the `{ fileName, mimeType, text }` to share. It passes the same checks as a restore. */
export function buildBackupFile({ reminders, settings }, now) {
  const header = { format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt: now.instant };
  const text = JSON.stringify(validateBackup({ ...header, settings, reminders }));
  checkByteCount(new TextEncoder().encode(text).length);
  const date = serializeJalaliDate(getJalaliFields(now.localDateTime)).replaceAll('/', '-');
  return { fileName: `yadaneh-${date}.json`, mimeType: 'application/json', text };
}

/** Resolves to the validated `{ reminders, settings }` of a file from `files.pickFile`. */
export async function readBackupFile(file) {
  checkByteCount(file.byteCount);
  return validateBackup(parseJson(await file.readText()));
}
