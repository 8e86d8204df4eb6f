import { createRange } from '../../../../../shared/lib/collections.js';
import { DAYS_PER_WEEK } from '../../../../../shared/lib/dayNumber.js';
import { matchNextMarker } from './offsets.js';
import { createDayPartFields } from './times.js';

const COMMA = /^[،,]$/;

function listWeekdayRange(first, last) {
  const unwrappedLast = last < first ? last + DAYS_PER_WEEK : last;
  return createRange(first, unwrappedLast).map((weekday) => weekday % DAYS_PER_WEEK);
}

/** A weekday that does not start a name such as «جمعه‌بازار». */
export function matchWeekdayName(cursor) {
  const isName = cursor.hasTerm('fixedName') && !cursor.isAfterTerm('every');
  return isName ? null : cursor.readTerm('weekday');
}

function matchListTail(cursor) {
  cursor.readPattern(COMMA);
  cursor.readTerm('and');
  cursor.readTerm('every');
  return matchWeekdayList(cursor);
}

/** «شنبه», «شنبه‌ها و دوشنبه‌ها», «شنبه تا چهارشنبه» */
export function matchWeekdayList(cursor) {
  const first = matchWeekdayName(cursor);
  if (first === null) return null;
  const isFirstPlural = cursor.readTerm('plural');
  const last = cursor.tryMatch(() => cursor.readTerm('until') && matchWeekdayName(cursor));
  const isPlural = cursor.readTerm('plural') || isFirstPlural;
  const tail = cursor.tryMatch(matchListTail);
  const weekdays = [...listWeekdayRange(first, last ?? first), ...(tail?.weekdays ?? [])];
  return isPlural || tail?.isRecurring ? { weekdays, isRecurring: true } : { weekdays };
}

/** «روز شنبه», «همین جمعه», «شنبهٔ آینده», or a weekday list */
export function matchWeekdays(cursor) {
  cursor.readTerm('current');
  cursor.readTerm('dayNoun');
  const fields = matchWeekdayList(cursor);
  if (fields && !fields.isRecurring) matchNextMarker(cursor);
  return fields;
}

/** «اول هفته», «اول هفتهٔ بعد» */
export function matchWeekStart(cursor) {
  if (!cursor.readTerm('weekStart')) return null;
  matchNextMarker(cursor);
  return { weekdays: [0] };
}

/** «شب جمعه», which is the night before Friday */
export function matchWeekdayEve(cursor) {
  if (cursor.isAfterTerm('dayPartNoun')) return null;
  cursor.readTerm('current');
  const fields = cursor.readTerm('dayPart', 'night') && matchWeekdays(cursor);
  return fields && { ...fields, dayPart: 'night', isEve: true };
}

/** «عصرهای جمعه», «شب‌های جمعه» */
export function matchDayPartsOfWeekdays(cursor) {
  const dayPart = cursor.readTerm('dayPart');
  const fields = dayPart && cursor.readTerm('pluralOf') && matchWeekdayList(cursor);
  if (!fields) return null;
  const isEve = dayPart === 'night';
  return { ...fields, ...createDayPartFields(dayPart), isEve, isRecurring: true };
}

/** «روزهای زوج», «هر روز کاری», «روزهای شنبه و دوشنبه» */
export function matchWeekdaySet(cursor) {
  const hasDaysOf = cursor.readTerm('daysOf');
  if (!hasDaysOf && !(cursor.readTerm('every') && cursor.readTerm('dayNoun'))) return null;
  const weekdays = cursor.readTerm('weekdaySet');
  if (weekdays) {
    cursor.readTerm('unit', 'week');
    return { weekdays, isRecurring: true };
  }
  const fields = hasDaysOf && matchWeekdayList(cursor);
  return fields && { ...fields, isRecurring: true };
}

/** «به‌جز جمعه‌ها» */
export function matchExcludedWeekdays(cursor) {
  if (!cursor.readTerm('except')) return null;
  const fields = cursor.matchFirst([matchWeekdaySet, matchWeekdays]);
  return fields && { excludedWeekdays: fields.weekdays, ambiguity: 'repeatModifier' };
}
