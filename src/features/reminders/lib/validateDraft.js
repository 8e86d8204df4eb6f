import * as v from 'valibot';
import { serializeJalaliDate } from '../../../shared/lib/jalali.js';
import { getJalaliFields } from '../../../shared/lib/localDateTime.js';
import { findNextOccurrence } from '../../recurrence/lib/occurrences.js';
import { isValidSchedule } from '../../recurrence/lib/scheduleSchema.js';
import { extractDraft, extractSchedule, hasScheduleChanged } from './draft.js';
import { draftSchema } from './draftSchema.js';

/** Returns the errors that depend on one field alone, and so can show as the user edits. */
export function findFieldErrors(draft) {
  const { issues = [] } = v.safeParse(draftSchema, extractDraft(draft), { abortPipeEarly: true });
  return Object.fromEntries(issues.map(({ path, message }) => [path[0].key, message]));
}

export function isEndBeforeStart({ startAt, endDate }) {
  return endDate !== null && endDate < serializeJalaliDate(getJalaliFields(startAt));
}

function findScheduleErrors(schedule, now) {
  const { repeat, endDate } = schedule;
  if (isEndBeforeStart(schedule)) return { endDate: 'reminders.errors.endBeforeStart' };
  if (findNextOccurrence(schedule, now)) return {};
  if (!repeat) return { startAt: 'reminders.errors.pastTime' };
  return endDate
    ? { endDate: 'reminders.errors.noOccurrenceBeforeEnd' }
    : { occurrenceLimit: 'reminders.errors.allOccurrencesPast' };
}

/**
 * Returns an i18next key for each invalid field of `draft`; no keys means valid. An unchanged
 * schedule of `savedReminder` is not compared with the local date-time `now`, so the text of an
 * old reminder stays editable.
 */
export function validateDraft(draft, { now, savedReminder }) {
  const schedule = extractSchedule(draft);
  const shouldCheckSchedule = isValidSchedule(schedule) && hasScheduleChanged(draft, savedReminder);
  return {
    ...findFieldErrors(draft),
    ...(shouldCheckSchedule && findScheduleErrors(schedule, now)),
  };
}
