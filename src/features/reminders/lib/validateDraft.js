import * as v from 'valibot';
import { serializeJalaliDate } from '../../../shared/lib/jalali.js';
import { getJalaliFields } from '../../../shared/lib/localDateTime.js';
import { findNextOccurrence } from '../../recurrence/lib/occurrences.js';
import { extractDraft, hasScheduleChanged } from './draft.js';
import { draftSchema, scheduleSchema } from './draftSchema.js';

function findFieldErrors(draft) {
  const { issues = [] } = v.safeParse(draftSchema, draft, { abortPipeEarly: true });
  return Object.fromEntries(issues.map(({ path, message }) => [path[0].key, message]));
}

function findScheduleErrors(draft, now) {
  const { startAt, repeat, endDate } = draft;
  if (endDate && endDate < serializeJalaliDate(getJalaliFields(startAt))) {
    return { endDate: 'reminders.errors.endBeforeStart' };
  }
  if (findNextOccurrence(draft, now)) return {};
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
  const fields = extractDraft(draft);
  const shouldCheckSchedule =
    v.is(scheduleSchema, fields) && hasScheduleChanged(fields, savedReminder);
  return {
    ...findFieldErrors(fields),
    ...(shouldCheckSchedule && findScheduleErrors(fields, now)),
  };
}
