import { UNSUPPORTED } from '../fields.js';
import { matchDate } from './dates.js';
import { matchAddedHalf, matchAmount, matchCardinal } from './numbers.js';
import { createDayPartFields } from './times.js';
import { matchWeekdayEve, matchWeekdayList, matchWeekdayName } from './weekdays.js';

const MONTHS_PER_SEASON = 3;

function createFrequencyFields(unit, interval = 1) {
  return { frequency: { unit, interval } };
}

/** Reads the unit of a repeat, which a day part implies: «هر دو شب». */
function readFrequencyUnit(cursor, interval) {
  const unit = cursor.readTerm('unit');
  if (unit) {
    return cursor.tryMatch(matchAddedHalf) ? UNSUPPORTED : createFrequencyFields(unit, interval);
  }
  const dayPart = cursor.readTerm('dayPart', 'night');
  return dayPart && { ...createFrequencyFields('day', interval), dayPart };
}

/** «هر جمعه», «هر شب جمعه», «هر صبح», «هر ۱۲ اردیبهشت»: the rest implies the frequency. */
function matchEveryNamedTime(cursor) {
  if (!cursor.readTerm('every')) return null;
  const weekdays = cursor.matchFirst([matchWeekdayEve, matchWeekdayList]);
  if (weekdays) return { ...weekdays, isRecurring: true };
  const dayPart = cursor.readTerm('dayPart');
  if (dayPart) return { ...createDayPartFields(dayPart), isRecurring: true };
  const date = cursor.startsTerm('dayNoun') ? null : matchDate(cursor);
  return (date?.day || date?.ordinal) && !date.ambiguity ? { ...date, isRecurring: true } : null;
}

/** «همهٔ جمعه‌ها», «جمعه‌های هر هفته» */
function matchAllWeekdays(cursor) {
  if (cursor.readTerm('all')) {
    const fields = matchWeekdayList(cursor);
    return fields?.isRecurring ? fields : null;
  }
  const fields = matchWeekdayList(cursor);
  return fields && cursor.readTerm('pluralOf') && cursor.startsTerm('every') ? fields : null;
}

/** «هر روز», «همه‌روزه», «هر سه ماه یک بار» */
function matchEveryInterval(cursor) {
  const unit = cursor.readTerm('everyUnit');
  if (unit) return createFrequencyFields(unit);
  const fields = cursor.readTerm('everySeason')
    ? createFrequencyFields('month', MONTHS_PER_SEASON)
    : cursor.readTerm('every') && readFrequencyUnit(cursor, matchAmount(cursor) ?? 1);
  cursor.readTerm('once');
  return fields;
}

/** «سه روز یک بار», «هفته‌ای یه بار» */
function matchIntervalThenOnce(cursor) {
  const interval = matchAmount(cursor) ?? 1;
  const unit = cursor.readTerm('perUnit');
  const fields = unit ? createFrequencyFields(unit, interval) : readFrequencyUnit(cursor, interval);
  return cursor.readTerm('once') && fields;
}

/** «یک بار در هفته» */
function matchOncePerUnit(cursor) {
  return cursor.readTerm('once') && cursor.readTerm('per') && readFrequencyUnit(cursor, 1);
}

/** «یک روز در میان». The number counts the skipped units, so «دو روز در میان» is every third day. */
function matchAlternatingUnit(cursor) {
  cursor.readTerm('every');
  const fields = readFrequencyUnit(cursor, (matchCardinal(cursor) ?? 1) + 1);
  return cursor.readTerm('alternating') && fields;
}

/** «یه جمعه در میون», «جمعه‌ها یکی در میان» */
function matchAlternatingWeekday(cursor) {
  cursor.readTerm('every');
  if (!cursor.startsTerm('weekday')) cursor.readTerm('cardinal', 1);
  const weekday = matchWeekdayName(cursor);
  if (weekday === null) return null;
  cursor.readTerm('plural');
  const isAlternating = cursor.readTerm('alternating') ?? cursor.readTerm('everyOther');
  return isAlternating && { ...createFrequencyFields('week', 2), weekdays: [weekday] };
}

/** «به‌صورت هفتگی», or «هفتگی» alone, which may describe the title's noun */
function matchFrequencyAdjective(cursor) {
  const isAdverb = cursor.readTerm('adverbMarker');
  const unit = cursor.readTerm('frequencyAdjective');
  if (!unit) return null;
  const fields = createFrequencyFields(unit);
  return cursor.readTerm('once') || isAdverb ? fields : { ...fields, ambiguity: 'adjective' };
}

export const REPEAT_MATCHERS = [
  matchAlternatingWeekday,
  matchAlternatingUnit,
  matchEveryNamedTime,
  matchAllWeekdays,
  matchEveryInterval,
  matchIntervalThenOnce,
  matchOncePerUnit,
  matchFrequencyAdjective,
];
