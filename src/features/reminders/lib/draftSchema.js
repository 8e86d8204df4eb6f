// A draft holds the fields of a reminder that the user edits. Each message is an i18next key.
import * as v from 'valibot';
import { compareNumbers } from '../../../shared/lib/collections.js';
import { MINUTES_PER_DAY } from '../../../shared/lib/localDateTime.js';
import { createIntegerSchema } from '../../../shared/lib/schemas.js';
import { countCharacters, isBlank } from '../../../shared/lib/text.js';
import { scheduleSchema } from '../../recurrence/lib/scheduleSchema.js';

const MAX_TITLE_LENGTH = 100;
const MAX_NOTE_LENGTH = 2000;
const MAX_ADVANCE_ALERT_COUNT = 3;
const MIN_ADVANCE_MINUTES = 5;
export const MAX_ADVANCE_MINUTES = 30 * MINUTES_PER_DAY;

function checkMaxCharacters(maxLength, message) {
  return v.check((text) => text.length <= maxLength || countCharacters(text) <= maxLength, message);
}

const requiredString = v.pipe(v.string(), v.nonEmpty());

// SQLite's text interfaces can cut a string at its first NUL.
const userText = v.pipe(
  v.string(),
  v.transform((text) => text.replaceAll('\0', '')),
);

const contactTagSchema = v.object({
  id: requiredString,
  deviceContactId: requiredString,
  displayName: requiredString,
  phones: v.array(requiredString),
  emails: v.array(requiredString),
});

export const advanceOffsetSchema = createIntegerSchema(
  MIN_ADVANCE_MINUTES,
  MAX_ADVANCE_MINUTES,
  'reminders.errors.advanceRange',
);

export const draftSchema = v.object({
  title: v.pipe(
    userText,
    v.trim(),
    v.check((title) => !isBlank(title), 'reminders.errors.titleBlank'),
    checkMaxCharacters(MAX_TITLE_LENGTH, 'reminders.errors.titleTooLong'),
  ),
  ...scheduleSchema.entries,
  advanceMinutes: v.pipe(
    v.array(advanceOffsetSchema),
    v.maxLength(MAX_ADVANCE_ALERT_COUNT, 'reminders.errors.advanceCount'),
    v.transform((offsets) => [...new Set(offsets)].sort(compareNumbers)),
  ),
  melodyId: requiredString,
  note: v.pipe(userText, checkMaxCharacters(MAX_NOTE_LENGTH, 'reminders.errors.noteTooLong')),
  contactTags: v.array(contactTagSchema),
});
