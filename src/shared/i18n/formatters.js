// Every formatter takes i18next's `t`, which carries the digit style.
import { getWeekday } from '../lib/dayNumber.js';
import { padTwoDigits } from '../lib/digits.js';
import { convertDayNumberToJalali } from '../lib/jalali.js';
import {
  getDayNumber,
  getTimeOfDay,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
} from '../lib/localDateTime.js';

const RELATIVE_DAY_KEYS = { '-1': 'dates.yesterday', 0: 'dates.today', 1: 'dates.tomorrow' };

/** Applies the digit style to a number or to generated text. */
export function formatNumber(value, t) {
  return t('common.number', { value });
}

/** «الف، ب و پ» */
export function formatList(items, t) {
  if (items.length <= 1) return items.join('');
  const leadingItems = items.slice(0, -1).join(t('common.listSeparator'));
  return [leadingItems, items.at(-1)].join(t('common.lastListSeparator'));
}

/** Joins the non-empty `clauses` with Persian commas. */
export function joinClauses(clauses, t) {
  return clauses.filter(Boolean).join(t('common.listSeparator'));
}

/** `format` is a key of `dates.formats`; the default gives «جمعه ۱۸ دی ۱۴۰۵». */
export function formatDay(dayNumber, t, format = 'full') {
  const { year, month, day } = convertDayNumberToJalali(dayNumber);
  return t(`dates.formats.${format}`, {
    year,
    month: t(`dates.months.${month}`),
    day,
    weekday: t(`dates.weekdays.${getWeekday(dayNumber)}`),
  });
}

/** The weekday and date, with the year only if that is not the current one. */
export function formatNearbyDay(dayNumber, todayNumber, t) {
  const isCurrentYear =
    convertDayNumberToJalali(dayNumber).year === convertDayNumberToJalali(todayNumber).year;
  return formatDay(dayNumber, t, isCurrentYear ? 'weekdayDayMonth' : 'full');
}

/** «امروز», «فردا», «دیروز», or the date. */
export function formatRelativeDay(dayNumber, todayNumber, t) {
  const relativeDayKey = RELATIVE_DAY_KEYS[dayNumber - todayNumber];
  return relativeDayKey ? t(relativeDayKey) : formatNearbyDay(dayNumber, todayNumber, t);
}

/** «۳ روز پیش», «دیروز», «امروز», «فردا» or «۱۲ روز دیگر», for a count of days from today. */
export function formatDayOffset(dayOffset, t) {
  const countKey = dayOffset < 0 ? 'dates.daysAgo' : 'dates.fromNow.days';
  return t(RELATIVE_DAY_KEYS[dayOffset] ?? countKey, { amount: Math.abs(dayOffset) });
}

export function formatTimeOfDay({ hour, minute }, t) {
  return formatNumber(`${padTwoDigits(hour)}:${padTwoDigits(minute)}`, t);
}

export function formatTime(localDateTime, t) {
  return formatTimeOfDay(getTimeOfDay(localDateTime), t);
}

/** «جمعه ۱۸ دی ۱۴۰۵، ساعت ۱۴:۲۰» */
export function formatDateTime(localDateTime, t) {
  return t('dates.dateTime', {
    date: formatDay(getDayNumber(localDateTime), t),
    time: formatTime(localDateTime, t),
  });
}

/** «جمعه ۱۸ دی ۱۴۰۵، ۱۴:۲۰» */
export function formatCompactDateTime(localDateTime, t) {
  return joinClauses([formatDay(getDayNumber(localDateTime), t), formatTime(localDateTime, t)], t);
}

/** Uses the largest unit that divides `minuteCount`: «۳ روز», «۲ ساعت», «۹۰ دقیقه». */
export function formatDuration(minuteCount, t) {
  if (minuteCount % MINUTES_PER_DAY === 0) {
    return t('dates.durations.days', { amount: minuteCount / MINUTES_PER_DAY });
  }
  if (minuteCount % MINUTES_PER_HOUR === 0) {
    return t('dates.durations.hours', { amount: minuteCount / MINUTES_PER_HOUR });
  }
  return t('dates.durations.minutes', { amount: minuteCount });
}
