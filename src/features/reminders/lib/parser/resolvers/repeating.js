import * as v from 'valibot';
import { getWeekday } from '../../../../../shared/lib/dayNumber.js';
import {
  addJalaliMonths,
  convertDayNumberToJalali,
  getJalaliMonthLength,
  isValidJalaliDate,
  MONTHS_PER_YEAR,
} from '../../../../../shared/lib/jalali.js';
import {
  addLocalMinutes,
  convertJalaliFieldsToDateTime,
  convertMinuteNumberToDateTime,
  getDayNumber,
  getJalaliFields,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
} from '../../../../../shared/lib/localDateTime.js';
import { inputDateTimeSchema } from '../../../../../shared/lib/schemas.js';
import { findNextOccurrence, getOccurrenceNumber } from '../../../../recurrence/lib/occurrences.js';
import { countOffsets, getFrequency, getPatternUnit, hasDate, hasTime } from '../fields.js';
import { resolveDay } from './day.js';
import { resolveRepeatEnd } from './repeatEnd.js';
import { resolveRepeatRule } from './repeatRule.js';
import { findFirstDayAhead, resolveTime } from './time.js';

// One leap cycle of yearly steps; monthly steps revisit every reachable month sooner.
const MAX_BACKWARD_STEPS = 33;
const LEAP_YEAR = 1403;

/** Tests whether the date fields say which days repeat («پنجم هر ماه»), not when they start. */
function hasPattern(fields) {
  return getPatternUnit(fields) === 'week' || getPatternUnit(fields) === getFrequency(fields).unit;
}

function getStartDate(fields) {
  if (fields.start) return fields.start;
  const isFixed = countOffsets(fields) > 0 || fields.year !== undefined || fields.isGregorian;
  return hasDate(fields) && (isFixed || !hasPattern(fields)) ? fields : null;
}

/** With a pattern, «از هفتهٔ بعد» and «از ماه بعد» mean the first day of that period. */
function resolveStartDay(fields, startDate, today) {
  const dayNumber = resolveDay(startDate, today, today);
  if (dayNumber === null || !hasPattern(fields) || getPatternUnit(startDate)) return dayNumber;
  if (startDate.weekOffset) return dayNumber - getWeekday(dayNumber);
  if (startDate.monthOffset) return dayNumber - convertDayNumberToJalali(dayNumber).day + 1;
  return dayNumber;
}

/** Returns the earliest local date-time at which the repeat may start, or null. */
function resolveLowerBound(fields, repeat, time, { now, nowMinute, today }) {
  if (fields.minuteOffset) return addLocalMinutes(now, fields.minuteOffset);
  const startDate = getStartDate(fields);
  if (repeat.kind === 'hourly' && !hasTime(fields) && (!startDate || startDate.dayOffset === 0)) {
    return addLocalMinutes(now, repeat.interval * MINUTES_PER_HOUR);
  }
  const dayNumber = startDate
    ? resolveStartDay(fields, startDate, today)
    : findFirstDayAhead(time, nowMinute);
  if (dayNumber === null) return null;
  return convertMinuteNumberToDateTime(dayNumber * MINUTES_PER_DAY + time);
}

/** Steps back from `dateTime` by the rule's interval to the first month that has `day`. */
function findMonthWithDay(dateTime, day, { kind, interval }) {
  const date = getJalaliFields(dateTime);
  const stepMonths = kind === 'yearly' ? interval * MONTHS_PER_YEAR : interval;
  for (let step = 0; step <= MAX_BACKWARD_STEPS; step += 1) {
    const candidate = { ...date, ...addJalaliMonths(date, -step * stepMonths), day };
    if (isValidJalaliDate(candidate)) return convertJalaliFieldsToDateTime(candidate);
  }
  return null;
}

/** Returns a start on the named day of the month, whose series has a first date from `lowerBound`. */
function findMonthDayAnchor({ day, month }, repeat, lowerBound) {
  const boundDate = getJalaliFields(lowerBound);
  const monthStart = { ...boundDate, month: month ?? boundDate.month, day: 1 };
  const namedDay = day === 'last' ? getLongestMonthLength(month) : day;
  const unitRule = { ...repeat, interval: 1 };
  const startAt = findMonthWithDay(convertJalaliFieldsToDateTime(monthStart), namedDay, unitRule);
  if (!startAt) return null;
  const first = findNextOccurrence({ startAt, repeat: unitRule }, addLocalMinutes(lowerBound, -1));
  return findMonthWithDay(first, namedDay, repeat);
}

function getLongestMonthLength(month = 1) {
  return getJalaliMonthLength(LEAP_YEAR, month);
}

/** Returns a start that gives the series its days and its phase. It may be in the past. */
function findAnchor(fields, repeat, lowerBound, dayShift) {
  const hasMonthDay = fields.day !== undefined && hasPattern(fields) && !fields.isGregorian;
  if (!hasMonthDay || repeat.monthDay) {
    const schedule = { startAt: lowerBound, repeat: { ...repeat, interval: 1 } };
    return findNextOccurrence(schedule, addLocalMinutes(lowerBound, -1));
  }
  const shiftMinutes = dayShift * MINUTES_PER_DAY;
  const anchor = findMonthDayAnchor(fields, repeat, addLocalMinutes(lowerBound, -shiftMinutes));
  return anchor && addLocalMinutes(anchor, shiftMinutes);
}

function isClamped(occurrence, anchor, { kind, monthDay }) {
  const usesStartDay = kind === 'yearly' || (kind === 'monthly' && !monthDay);
  return usesStartDay && getJalaliFields(occurrence).day !== getJalaliFields(anchor).day;
}

/** Returns the schedule of `fields` that have a repeat, or null. */
export function resolveRepeating(fields, context) {
  const { now, today, defaultTime } = context;
  const time = resolveTime(fields, defaultTime);
  const dayShift = Math.floor(time / MINUTES_PER_DAY);
  const repeat = resolveRepeatRule(fields, dayShift);
  // No rule can pause overnight, as «هر ۲ ساعت از ۸ صبح تا ۸ شب» would need.
  if (!repeat || (repeat.kind === 'hourly' && fields.clock?.isRange)) return null;
  const lowerBound = resolveLowerBound(fields, repeat, time, context);
  if (!v.is(inputDateTimeSchema, lowerBound)) return null;
  const anchor = findAnchor(fields, repeat, lowerBound, dayShift);
  if (!v.is(inputDateTimeSchema, anchor)) return null;
  const firstOccurrence = findNextOccurrence({ startAt: anchor, repeat }, now);
  if (firstOccurrence < lowerBound) return null;

  const firstDay = getDayNumber(firstOccurrence);
  const end = resolveRepeatEnd(fields.end, { repeat, firstDay, today });
  if (!end) return null;
  const startAt = isClamped(firstOccurrence, anchor, repeat) ? anchor : firstOccurrence;
  // Day 31 is always a month's last day, so a counted rule needs no start in the past.
  if (end.occurrenceLimit && startAt < firstOccurrence && getJalaliFields(anchor).day === 31) {
    return { startAt: firstOccurrence, repeat: { ...repeat, monthDay: 'last' }, ...end };
  }
  // The limit counts from `startAt`, so occurrences before now must not use it up.
  const pastCount = getOccurrenceNumber({ startAt, repeat }, firstOccurrence) - 1;
  const occurrenceLimit = end.occurrenceLimit && end.occurrenceLimit + pastCount;
  return { startAt, repeat, endDate: end.endDate, occurrenceLimit };
}
