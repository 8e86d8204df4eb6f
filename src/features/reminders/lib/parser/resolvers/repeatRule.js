import * as v from 'valibot';
import { DAYS_PER_WEEK } from '../../../../../shared/lib/dayNumber.js';
import { repeatRuleSchema, WEEKDAYS } from '../../../../recurrence/lib/scheduleSchema.js';
import { getFrequency } from '../fields.js';

const RULE_KINDS = {
  hour: 'hourly',
  day: 'daily',
  week: 'weekly',
  month: 'monthly',
  year: 'yearly',
};

function buildWeekdaysRule({ weekdays = WEEKDAYS, excludedWeekdays = [] }, interval, dayShift) {
  return {
    kind: 'weekdaysWeekly',
    interval,
    weekdays: weekdays
      .filter((weekday) => !excludedWeekdays.includes(weekday))
      .map((weekday) => (weekday + dayShift + DAYS_PER_WEEK) % DAYS_PER_WEEK),
  };
}

function buildRule(fields, dayShift) {
  const { unit, interval } = getFrequency(fields);
  const { ordinal, weekdays, excludedWeekdays, day } = fields;
  if (ordinal) {
    if (unit !== 'month' || dayShift !== 0) return null;
    return { kind: 'nthWeekdayMonthly', interval, ordinal, weekday: weekdays[0] };
  }
  if (weekdays || excludedWeekdays) {
    const isWeekly = unit === 'week' || (unit === 'day' && interval === 1);
    return isWeekly ? buildWeekdaysRule(fields, interval, dayShift) : null;
  }
  // The day after the 29th or the 30th has no fixed number.
  if (unit === 'month' && dayShift !== 0 && (day === 29 || day === 30)) return null;
  // The midnight that ends a month's last day is on the 1st, which needs no `monthDay`.
  if (unit === 'month' && day === 'last' && dayShift === 0) {
    return { kind: 'monthly', interval, monthDay: 'last' };
  }
  return { kind: RULE_KINDS[unit], interval };
}

/**
 * Returns a valid repeat rule, or null. `dayShift` is the number of days from a named day to its
 * occurrence: -1 for «شب جمعه», 1 for «جمعه ساعت ۱۲ شب».
 */
export function resolveRepeatRule(fields, dayShift) {
  const result = v.safeParse(repeatRuleSchema, buildRule(fields, dayShift));
  return result.success ? result.output : null;
}
