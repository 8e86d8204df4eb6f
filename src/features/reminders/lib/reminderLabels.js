import {
  formatDayOffset,
  formatDuration,
  formatList,
  formatRelativeDay,
  formatTime,
  joinClauses,
} from '../../../shared/i18n/formatters.js';
import {
  getDayNumber,
  getMinuteNumber,
  MINUTES_PER_HOUR,
} from '../../../shared/lib/localDateTime.js';
import {
  describeEnd,
  describeOccurrenceNumber,
  describeRepeat,
} from '../../recurrence/lib/scheduleSummary.js';

/** «امروز», «فردا» or «۱۲ روز دیگر», for a local date-time that is not before `now`. */
export function describeDaysUntil(localDateTime, now, t) {
  return formatDayOffset(Math.max(0, getDayNumber(localDateTime) - getDayNumber(now)), t);
}

/** «۴۰ دقیقهٔ دیگر», «فردا ۱۲:۳۰» or «۱۲ روز دیگر». */
export function describeTimeUntil(localDateTime, now, t) {
  const minuteCount = getMinuteNumber(localDateTime) - getMinuteNumber(now);
  if (minuteCount < MINUTES_PER_HOUR) {
    return t('dates.fromNow.minutes', { amount: Math.max(1, minuteCount) });
  }
  return getDayNumber(localDateTime) - getDayNumber(now) > 1
    ? describeDaysUntil(localDateTime, now, t)
    : describeRelativeTime(localDateTime, now, t);
}

/** «امروز ۰۹:۰۰» by default; `key` names another string that takes a `day` and a `time`. */
export function describeRelativeTime(localDateTime, now, t, key = 'dates.relativeTime') {
  return t(key, {
    day: formatRelativeDay(getDayNumber(localDateTime), getDayNumber(now), t),
    time: formatTime(localDateTime, t),
  });
}

/** «فردا ساعت ۱۷:۰۰ یادتان می‌اندازیم» */
export function describeScheduledAlert(localDateTime, now, t) {
  return describeRelativeTime(localDateTime, now, t, 'reminders.confirmations.scheduled');
}

/** The repeat with its progress or its end: «پنجم هر ماه، نوبت ۷ از ۳۶». */
export function describeRepeatProgress(reminder, occurrence, t) {
  const progress = describeOccurrenceNumber(reminder, occurrence, t) ?? describeEnd(reminder, t);
  return joinClauses([describeRepeat(reminder, t), progress], t);
}

/** «۱ ساعت و ۳ روز قبل» would read as one duration, so each offset gets its own «قبل». */
export function describeAdvanceAlerts(advanceMinutes, t) {
  if (advanceMinutes.length === 0) return t('reminders.advance.none');
  const offsets = advanceMinutes.map((minuteCount) =>
    t('reminders.advance.offset', { duration: formatDuration(minuteCount, t) }),
  );
  return formatList(offsets, t);
}
