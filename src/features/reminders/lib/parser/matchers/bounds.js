import { FRIDAY } from '../../../../../shared/lib/dayNumber.js';
import { matchDate, matchNamedMonth } from './dates.js';
import { matchCardinal, matchOrdinal } from './numbers.js';
import { matchDuration, matchNextMarker } from './offsets.js';
import { matchClockTime } from './times.js';
import { matchWeekdayList, matchWeekdayName } from './weekdays.js';

function matchCompleteDate(cursor) {
  const date = matchDate(cursor);
  return date?.ambiguity === 'monthDay' ? null : date;
}

/** «شنبه», «شنبهٔ هفتهٔ بعد», «شنبه ۳ بهمن» */
function matchWeekdayAndDate(cursor) {
  cursor.readTerm('current');
  cursor.readTerm('dayNoun');
  const weekday = matchWeekdayName(cursor);
  if (weekday === null) return null;
  matchNextMarker(cursor);
  return { weekdays: [weekday], ...cursor.tryMatch(matchCompleteDate) };
}

function matchNow(cursor) {
  cursor.readTerm('current');
  return cursor.readTerm('now') && { start: { dayOffset: 0 }, ambiguity: 'repeatModifier' };
}

/** «بهمن» in «از بهمن», which may also be a person */
function matchStartMonth(cursor) {
  const month = matchNamedMonth(cursor);
  return month && { start: { ...month, day: 1 }, ambiguity: 'repeatPattern' };
}

function matchStartDate(cursor) {
  const date = cursor.matchFirst([matchCompleteDate, matchWeekdayAndDate]);
  if (!date || date.minuteOffset) return date;
  return date.dayPart ? { start: date, dayPart: date.dayPart } : { start: date };
}

/** «۱ تا ۱۵ بهمن» */
function matchDayRange(cursor) {
  const day = cursor.matchFirst([matchOrdinal, matchCardinal]);
  const end = day ? matchEndDate(cursor) : null;
  return end?.date.month ? { start: { ...end.date, day }, end, ambiguity: 'end' } : null;
}

/** «شنبه تا چهارشنبه» in «هر هفته از شنبه تا چهارشنبه» */
function matchWeekdayRange(cursor) {
  const fields = matchWeekdayList(cursor);
  return fields?.weekdays.length > 1 ? fields : null;
}

/** «از فردا», «از ساعت ۱۸», «از اول بهمن به بعد» */
export function matchStart(cursor) {
  const isAfterRepeatUnit = cursor.isAfterTerm('dayNoun') || cursor.isAfterTerm('weekNoun');
  if (!cursor.readTerm('from')) return null;
  const weekdayRange = isAfterRepeatUnit ? cursor.tryMatch(matchWeekdayRange) : null;
  const fields =
    weekdayRange ??
    cursor.matchFirst([matchNow, matchDayRange, matchStartDate, matchClockTime, matchStartMonth]);
  cursor.readTerm('onward');
  return fields;
}

/** «آخر هفته» after «تا» */
function matchWeekEnd(cursor) {
  if (!cursor.readTerm('weekEnd')) return null;
  return matchNextMarker(cursor) ? { weekdays: [FRIDAY], weekOffset: 1 } : { weekdays: [FRIDAY] };
}

/** «تا آخر اسفند», «تا دو هفته دیگه» */
function matchEndDate(cursor) {
  if (!cursor.readTerm('until')) return null;
  const date = cursor.matchFirst([matchWeekEnd, matchDate, matchWeekdayAndDate]);
  return date && !date.minuteOffset ? { date } : null;
}

/** «به مدت ده روز» */
function matchEndDuration(cursor) {
  const duration = cursor.readTerm('forDuration') && matchDuration(cursor);
  return duration && !matchNextMarker(cursor) ? { duration } : null;
}

/** «۳۶ بار», «برای ده جلسه»; not a rate such as «روزی ۳ بار» or «۳ بار در روز» */
function matchEndCount(cursor) {
  if (cursor.isAfterTerm('perUnit')) return null;
  const hasPrefix = cursor.readTerm('countPrefix');
  const count = matchCardinal(cursor);
  if (count === null || count === 1) return null;
  const hasNoun = cursor.readTerm('times') ?? (hasPrefix && cursor.readTerm('occurrenceNoun'));
  const isRate = cursor.tryMatch(() => cursor.readTerm('per') && cursor.readTerm('unit'));
  return hasNoun && !isRate ? { count } : null;
}

export function matchEnd(cursor) {
  const end = cursor.matchFirst([matchEndDate, matchEndDuration, matchEndCount]);
  return end && { end, ambiguity: 'end' };
}
