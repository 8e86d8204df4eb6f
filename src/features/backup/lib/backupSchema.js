import * as v from 'valibot';
import { instantSchema, localDateTimeSchema } from '../../../shared/lib/schemas.js';
import { settingsSchema } from '../../../shared/lib/settingsSchema.js';
import { draftSchema } from '../../reminders/lib/draftSchema.js';
import { isEndBeforeStart } from '../../reminders/lib/validateDraft.js';

export const BACKUP_FORMAT = 'yadaneh-backup';
export const BACKUP_VERSION = 1;

function hasUniqueIds(items) {
  return new Set(items.map(({ id }) => id)).size === items.length;
}

function hasValidEndDate(reminder) {
  return reminder.endDate === null || (reminder.repeat !== null && !isEndBeforeStart(reminder));
}

function hasValidOccurrenceLimit({ repeat, endDate, occurrenceLimit }) {
  return occurrenceLimit === null || (repeat !== null && endDate === null);
}

// Parsing drops the fields that are not listed: those are derived, or belong to one device.
const reminderRecordSchema = v.pipe(
  v.object({
    id: v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/)),
    ...draftSchema.entries,
    mode: v.picklist(['simple', 'advanced']),
    status: v.picklist(['active', 'paused', 'finished']),
    skippedOccurrences: v.array(localDateTimeSchema),
    snoozedUntil: v.nullable(instantSchema),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  }),
  v.forward(v.check(hasValidEndDate), ['endDate']),
  v.forward(v.check(hasValidOccurrenceLimit), ['occurrenceLimit']),
  v.forward(
    v.check(({ contactTags }) => hasUniqueIds(contactTags)),
    ['contactTags'],
  ),
);

export const backupSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.literal(BACKUP_VERSION),
  createdAt: instantSchema,
  settings: v.omit(settingsSchema, ['lastBackupAt']),
  reminders: v.pipe(v.array(reminderRecordSchema), v.check(hasUniqueIds, 'duplicateId')),
});
