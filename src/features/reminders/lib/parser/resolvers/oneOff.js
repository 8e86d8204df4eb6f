import {
  convertMinuteNumberToDateTime,
  MINUTES_PER_DAY,
} from '../../../../../shared/lib/localDateTime.js';
import { hasDate, hasTime } from '../fields.js';
import { resolveDay } from './day.js';
import { findFirstDayAhead, resolveEveningTime, resolveTime } from './time.js';

/** «امروز دو ساعت دیگه» is consistent; «فردا دو ساعت دیگه» is not. */
function resolveMinuteOffset({ minuteOffset, dayOffset, ...otherFields }, { nowMinute }) {
  return dayOffset || hasDate(otherFields) || hasTime(otherFields)
    ? null
    : nowMinute + minuteOffset;
}

function resolveDateAndTime(fields, { nowMinute, today, defaultTime }) {
  const date = { ...fields.start, ...fields };
  if (!hasDate(date) && !hasTime(fields)) return null;
  const time = resolveTime(fields, defaultTime);
  const isNextMonthStart = date.day === 1 && !date.month;
  const minDay = isNextMonthStart ? today + 1 : findFirstDayAhead(time, nowMinute);
  const dayNumber = resolveDay(date, today, minDay);
  if (dayNumber === null || dayNumber < Math.min(today, minDay)) return null;

  const currentTime = nowMinute - today * MINUTES_PER_DAY;
  const eveningTime = dayNumber === today || !hasDate(date) ? resolveEveningTime(fields) : null;
  const isThisEvening = eveningTime !== null && time <= currentTime && currentTime < eveningTime;
  return isThisEvening ? today * MINUTES_PER_DAY + eveningTime : dayNumber * MINUTES_PER_DAY + time;
}

/** Returns the schedule of `fields` that have no repeat, or null. */
export function resolveOneOff(fields, context) {
  const startMinute = fields.minuteOffset
    ? resolveMinuteOffset(fields, context)
    : resolveDateAndTime(fields, context);
  if (startMinute === null) return null;
  const startAt = convertMinuteNumberToDateTime(startMinute);
  return { startAt, repeat: null, endDate: null, occurrenceLimit: null };
}
