// Each message is an i18next key.
import * as v from 'valibot';
import {
  createIntegerSchema,
  inputDateTimeSchema,
  inputJalaliDateSchema,
} from '../../../shared/lib/schemas.js';

export const MAX_INTERVAL = 99;
export const MAX_OCCURRENCE_LIMIT = 999;
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
export const ORDINALS = [1, 2, 3, 4, 'last'];

const interval = createIntegerSchema(1, MAX_INTERVAL, 'recurrence.errors.interval');
const weekday = v.picklist(WEEKDAYS);

export const repeatRuleSchema = v.variant('kind', [
  v.object({ kind: v.picklist(['hourly', 'daily', 'weekly', 'yearly']), interval }),
  v.object({ kind: v.literal('monthly'), interval, monthDay: v.optional(v.literal('last')) }),
  v.object({
    kind: v.literal('nthWeekdayMonthly'),
    interval,
    ordinal: v.picklist(ORDINALS),
    weekday,
  }),
  v.object({
    kind: v.literal('weekdaysWeekly'),
    interval,
    weekdays: v.pipe(
      v.array(weekday),
      v.nonEmpty('recurrence.errors.weekdays'),
      v.transform((weekdays) => WEEKDAYS.filter((candidate) => weekdays.includes(candidate))),
    ),
  }),
]);

export const scheduleSchema = v.object({
  startAt: inputDateTimeSchema,
  repeat: v.nullable(repeatRuleSchema),
  endDate: v.nullable(inputJalaliDateSchema),
  occurrenceLimit: v.nullable(
    createIntegerSchema(1, MAX_OCCURRENCE_LIMIT, 'recurrence.errors.occurrenceLimit'),
  ),
});

export function isValidSchedule(schedule) {
  return v.is(scheduleSchema, schedule);
}
