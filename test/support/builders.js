import { listOccurrences } from '../../src/features/recurrence/lib/occurrences.js';
import { deriveScheduleStatus } from '../../src/features/recurrence/lib/scheduleStatus.js';
import { createDraft } from '../../src/features/reminders/lib/draft.js';
import { parseJalaliDate, serializeJalaliDate } from '../../src/shared/lib/jalali.js';
import {
  addLocalMinutes,
  convertJalaliFieldsToDateTime,
  getJalaliFields,
} from '../../src/shared/lib/localDateTime.js';
import { DEFAULT_SETTINGS } from '../../src/shared/lib/settingsSchema.js';

// Friday 18 Dey 1405, 14:20 in Asia/Tehran.
export const NOW = '2027-01-08T14:20';
export const NOW_INSTANT = '2027-01-08T10:50:00.000Z';

export const DAILY = { kind: 'daily', interval: 1 };

/** Converts Jalali `1405/10/18 14:20` to a local date-time. */
export function parseJalaliDateTime(text) {
  const [date, time] = text.split(' ');
  const [hour, minute] = time.split(':').map(Number);
  return convertJalaliFieldsToDateTime({ ...parseJalaliDate(date), hour, minute });
}

/** Converts a local date-time to Jalali `1405/10/18 14:20`. */
export function serializeJalaliDateTime(localDateTime) {
  return `${serializeJalaliDate(getJalaliFields(localDateTime))} ${localDateTime.slice(11)}`;
}

export function buildDraft({ jalaliStartAt = '1405/10/19 09:00', ...fields } = {}) {
  return createDraft(
    { title: 'دارو', startAt: parseJalaliDateTime(jalaliStartAt), ...fields },
    DEFAULT_SETTINGS,
  );
}

/** Builds a reminder as if saved at `NOW`. */
export function buildReminder(fields = {}) {
  const reminder = {
    id: 'reminder-1',
    mode: fields.repeat || fields.note ? 'advanced' : 'simple',
    timezone: 'Asia/Tehran',
    skippedOccurrences: [],
    snoozedUntil: null,
    acknowledgedAt: NOW,
    createdAt: NOW_INSTANT,
    updatedAt: NOW_INSTANT,
    ...buildDraft(fields),
  };
  return { ...reminder, ...deriveScheduleStatus(reminder, NOW) };
}

export function buildContactTag({ displayName = 'سارا', ...fields } = {}) {
  return {
    id: `tag-${displayName}`,
    deviceContactId: `contact-${displayName}`,
    displayName,
    phones: [],
    emails: [],
    ...fields,
  };
}

/** Lists occurrences as Jalali `1405/10/18 14:20`, by default from the first one. */
export function listJalaliDateTimes(schedule, options) {
  const afterDateTime = addLocalMinutes(schedule.startAt, -1);
  return listOccurrences(schedule, { afterDateTime, ...options }).map(serializeJalaliDateTime);
}

/** Lists occurrences as Jalali `1405/10/18`, by default from the first one. */
export function listJalaliDates(schedule, options) {
  return listJalaliDateTimes(schedule, options).map((text) => text.split(' ')[0]);
}
