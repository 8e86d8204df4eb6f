import { DAYS_PER_WEEK } from '../../../shared/lib/dayNumber.js';
import { addMonthsToJalaliDate, serializeJalaliDate } from '../../../shared/lib/jalali.js';
import { getJalaliFields } from '../../../shared/lib/localDateTime.js';
import { ORDINALS } from './scheduleSchema.js';

const DEFAULT_OCCURRENCE_LIMIT = 10;

/** Returns a new rule of `kind` whose first occurrence is `startAt`, or null for `none`. */
export function createRepeatRule(kind, startAt) {
  const { day, weekday } = getJalaliFields(startAt);
  switch (kind) {
    case 'none':
      return null;
    case 'weekdaysWeekly':
      return { kind, interval: 1, weekdays: [weekday] };
    case 'nthWeekdayMonthly':
      return {
        kind,
        interval: 1,
        ordinal: ORDINALS[Math.floor((day - 1) / DAYS_PER_WEEK)],
        weekday,
      };
    default:
      return { kind, interval: 1 };
  }
}

export function getEndKind({ endDate, occurrenceLimit }) {
  if (occurrenceLimit !== null) return 'count';
  return endDate === null ? 'forever' : 'date';
}

/** Returns `{ endDate, occurrenceLimit }` for a newly chosen `endKind`; a date is a month ahead. */
export function createScheduleEnd(endKind, { startAt, now }) {
  const fromDate = getJalaliFields(startAt > now ? startAt : now);
  const endDate = addMonthsToJalaliDate(fromDate, 1);
  return {
    endDate: endKind === 'date' ? serializeJalaliDate(endDate) : null,
    occurrenceLimit: endKind === 'count' ? DEFAULT_OCCURRENCE_LIMIT : null,
  };
}
