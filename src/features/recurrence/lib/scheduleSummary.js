import { formatDay, formatList, joinClauses } from '../../../shared/i18n/formatters.js';
import { compareNumbers } from '../../../shared/lib/collections.js';
import { DAYS_PER_WEEK } from '../../../shared/lib/dayNumber.js';
import { convertJalaliToDayNumber, parseJalaliDate } from '../../../shared/lib/jalali.js';
import { getDayNumber, getJalaliFields } from '../../../shared/lib/localDateTime.js';
import { getOccurrenceNumber } from './occurrences.js';

const MIN_WEEKDAY_RANGE_LENGTH = 3;

function getWeekdaysTemplate({ weekdays }, t) {
  const sortedWeekdays = [...weekdays].sort(compareNumbers);
  const names = sortedWeekdays.map((weekday) => t(`dates.weekdays.${weekday}`));
  if (names.length === DAYS_PER_WEEK) return { name: 'allWeekdays' };
  const isContiguous = sortedWeekdays.at(-1) - sortedWeekdays[0] === names.length - 1;
  if (isContiguous && names.length >= MIN_WEEKDAY_RANGE_LENGTH) {
    return { name: 'weekdayRange', values: { first: names[0], last: names.at(-1) } };
  }
  return { name: 'weekdayList', values: { weekdays: formatList(names, t) } };
}

/** Returns the name of a `recurrence.summaries` template and the values that it needs. */
function getSummaryTemplate({ startAt, repeat }, t) {
  const startDayNumber = getDayNumber(startAt);
  switch (repeat.kind) {
    case 'weekly':
      return { name: 'weekly', values: { weekday: formatDay(startDayNumber, t, 'weekday') } };
    case 'weekdaysWeekly':
      return getWeekdaysTemplate(repeat, t);
    case 'monthly': {
      const monthDay = repeat.monthDay ?? getJalaliFields(startAt).day;
      return { name: 'monthly', values: { day: t(`recurrence.monthDays.${monthDay}`) } };
    }
    case 'nthWeekdayMonthly': {
      const day = t('recurrence.nthWeekday', {
        position: t(`recurrence.ordinals.${repeat.ordinal}`),
        weekday: t(`dates.weekdays.${repeat.weekday}`),
      });
      return { name: 'monthly', values: { day } };
    }
    case 'yearly':
      return { name: 'yearly', values: { date: formatDay(startDayNumber, t, 'dayMonth') } };
    default:
      return { name: repeat.kind };
  }
}

/** «هر ۳ هفته، شنبه و چهارشنبه», or «بدون تکرار» for a one-off. */
export function describeRepeat(schedule, t) {
  if (!schedule.repeat) return t('recurrence.kinds.none');
  const { interval } = schedule.repeat;
  const { name, values } = getSummaryTemplate(schedule, t);
  const form = interval === 1 ? 'single' : 'multiple';
  return t(`recurrence.summaries.${name}.${form}`, { interval, ...values });
}

/** «تا ۳۰ بهمن ۱۴۰۵» or «۳۶ بار». Returns null for a schedule with no end. */
export function describeEnd({ endDate, occurrenceLimit }, t, dateFormat = 'dayMonthYear') {
  if (occurrenceLimit) return t('recurrence.end.afterCount', { limit: occurrenceLimit });
  if (!endDate) return null;
  const endDayNumber = convertJalaliToDayNumber(parseJalaliDate(endDate));
  return t('recurrence.end.untilDate', { date: formatDay(endDayNumber, t, dateFormat) });
}

/** The repeat and its end: «هر ۲ روز یک بار، تا ۳۰ بهمن ۱۴۰۵». */
export function describeSchedule(schedule, t) {
  return joinClauses([describeRepeat(schedule, t), describeEnd(schedule, t)], t);
}

/** «نوبت ۷ از ۳۶». Returns null for a schedule with no `occurrenceLimit`. */
export function describeOccurrenceNumber(schedule, occurrence, t) {
  if (!schedule.occurrenceLimit) return null;
  return t('recurrence.occurrenceNumber', {
    number: getOccurrenceNumber(schedule, occurrence),
    limit: schedule.occurrenceLimit,
  });
}
