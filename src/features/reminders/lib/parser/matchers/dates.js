import { MONTHS_PER_YEAR } from '../../../../../shared/lib/jalali.js';
import { ORDINALS } from '../../../../recurrence/lib/scheduleSchema.js';
import { UNSUPPORTED } from '../fields.js';
import { matchCardinal, matchOrdinal } from './numbers.js';
import { matchNextMarker, matchOffset, matchRelativePeriod } from './offsets.js';
import { matchWeekdayName, matchWeekStart } from './weekdays.js';

const YEAR = /^(?:1[349]|20)\d\d$/;
const YEAR_FIRST_DATE = /^(\d{4})[/.-](\d{1,2})[/.-](\d{1,2})$/;
const YEAR_LAST_DATE = /^(\d{1,2})[/.-](\d{1,2})[/.-](\d{4})$/;
const YEARLESS_DATE = /^(\d{1,2})\/(\d\d)$/;
const MIN_GREGORIAN_YEAR = 1900;

/** «فردا», «همین امشب» */
function matchRelativeDay(cursor) {
  cursor.readTerm('current');
  if (cursor.readTerm('tonight')) return { dayOffset: 0, dayPart: 'night' };
  const dayOffset = cursor.readTerm('relativeDay');
  return dayOffset === null ? null : { dayOffset };
}

/** «۱۴۰۵/۱۱/۰۷», «۷/۱۱/۱۴۰۵», «2027-03-09» */
function matchNumericDate(cursor) {
  const parts =
    cursor.readPattern(YEAR_FIRST_DATE)?.slice(1) ??
    cursor.readPattern(YEAR_LAST_DATE)?.slice(1).reverse();
  if (!parts) return null;
  const [year, month, day] = parts.map(Number);
  return { year, month, day, isGregorian: year >= MIN_GREGORIAN_YEAR };
}

/** «۱۱/۲۵», «۲۵/۱۱» */
function matchYearlessNumericDate(cursor) {
  const parts = cursor.readPattern(YEARLESS_DATE)?.slice(1).map(Number);
  if (!parts || cursor.hasTerm('quantityUnit') || cursor.hasTerm('dayPart')) return null;
  const [month, day] = parts[0] > MONTHS_PER_YEAR ? parts.reverse() : parts;
  return { month, day, ambiguity: 'fraction' };
}

function matchYear(cursor) {
  cursor.readTerm('unit', 'year');
  const match = cursor.readPattern(YEAR);
  return match && !cursor.hasTerm('quantityUnit') ? { year: Number(match[0]) } : null;
}

/** «بهمن», «بهمن‌ماه ۱۴۰۵», «ماه مارس» */
export function matchNamedMonth(cursor) {
  cursor.readTerm('unit', 'month');
  if (cursor.hasTerm('fixedName')) return null;
  const gregorianMonth = cursor.readTerm('gregorianMonth');
  const month = gregorianMonth ?? cursor.readTerm('jalaliMonth');
  if (!month) return null;
  if (!cursor.hasTerm('fixedName')) cursor.readTerm('unit', 'month');
  return { month, isGregorian: gregorianMonth !== null, ...cursor.tryMatch(matchYear) };
}

/** «ماه بعد», «همین برج» */
function matchRelativeMonth(cursor) {
  const monthOffset = matchRelativePeriod(cursor)?.monthOffset;
  return monthOffset === undefined ? null : { monthOffset };
}

function matchMonthNumber(cursor) {
  const month = cursor.readInteger();
  const isCount = ['quantityUnit', 'dayPart', 'times', 'until', 'and'].some((category) =>
    cursor.hasTerm(category),
  );
  return month && month <= MONTHS_PER_YEAR && !isCount ? { month } : null;
}

/** «ماه» in «آخر ماه», or «برج ۱۱» */
function matchMonthNoun(cursor) {
  if (cursor.hasTerm('fixedName') || !cursor.readTerm('unit', 'month')) return null;
  return cursor.tryMatch(matchMonthNumber) ?? {};
}

/** «سال» in «اول سال» and «آخرین جمعهٔ سال»; `position` is the day or the weekday's ordinal. */
function matchYearEdge(cursor, position) {
  const month = { 1: 1, last: MONTHS_PER_YEAR }[position];
  if (!month || cursor.hasTerm('fixedName')) return null;
  if (cursor.readTerm('currentYear')) return { month, yearOffset: 0 };
  const year = cursor.tryMatch(matchYear);
  if (year) return { month, ...year };
  if (!cursor.readTerm('unit', 'year')) return null;
  return matchNextMarker(cursor) ? { month, yearOffset: 1 } : { month, ambiguity: 'attribute' };
}

function readMonthReference(cursor, position) {
  return (
    cursor.matchFirst([matchNamedMonth, matchRelativeMonth, matchMonthNoun]) ??
    cursor.tryMatch(() => matchYearEdge(cursor, position))
  );
}

/** «پنجم», «آخر», «سر» */
function matchOrdinalDay(cursor) {
  return cursor.readTerm('namedMonthDay') ?? matchOrdinal(cursor);
}

/** «بیست و سوم اسفند», «سر برج», «پنجم ماه بعد», or «پنجم» alone */
function matchOrdinalDate(cursor) {
  cursor.readTerm('dayNoun');
  const isNamedDay = cursor.hasTerm('namedMonthDay') && !cursor.isAfterTerm('dayNoun');
  const day = matchOrdinalDay(cursor);
  if (day === null) return null;
  const month = readMonthReference(cursor, day);
  if (month) return { day, ...month };
  return isNamedDay && !cursor.startsTerm('every') ? null : { day, ambiguity: 'monthDay' };
}

/** «۲۵ بهمن», «۲۵ همین ماه», and the day in «۵ هر ماه» or «هر ماه روز ۵» */
function matchCardinalDate(cursor) {
  const hasDayNoun = cursor.isAfterTerm('dateNoun') || cursor.readTerm('dayNoun');
  if (cursor.hasTerm('article') || cursor.hasTerm('weekday')) return null;
  const day = matchCardinal(cursor);
  if (day === null) return null;
  const month = cursor.tryMatch(matchNamedMonth);
  if (month) return { day, ...month };
  const relativeMonth =
    hasDayNoun || cursor.hasTerm('current') ? cursor.tryMatch(matchRelativeMonth) : null;
  if (relativeMonth) return { day, ...relativeMonth };
  return hasDayNoun || cursor.startsTerm('every') ? { day, ambiguity: 'monthDay' } : null;
}

/** «اولین شنبه», «آخرین جمعهٔ اسفند» */
function matchOrdinalThenWeekday(cursor) {
  const ordinal = cursor.readTerm('weekdayOrdinal');
  const weekday = ordinal && matchWeekdayName(cursor);
  if (weekday === null) return null;
  const month = readMonthReference(cursor, ordinal) ?? { ambiguity: 'repeatPattern' };
  return { ordinal, weekdays: [weekday], ...month };
}

/** «شنبهٔ اول هر ماه», «جمعهٔ آخر ماه». «شنبه اول اسفند» is a weekday and a date instead. */
function matchWeekdayThenOrdinal(cursor) {
  const weekday = matchWeekdayName(cursor);
  if (weekday === null) return null;
  const recurrence = cursor.readTerm('pluralOf') && { isRecurring: true };
  const ordinal = cursor.readTerm('namedMonthDay', 'last') ?? cursor.readTerm('ordinal');
  if (!ORDINALS.includes(ordinal)) return null;
  const month = cursor.startsTerm('every') ? {} : readMonthReference(cursor, ordinal);
  if (!month || (month.month && ordinal !== 'last')) return null;
  return { ordinal, weekdays: [weekday], ...month, ...recurrence };
}

/** «آخر هفته», which names no single day */
export function matchVagueDate(cursor) {
  if (!cursor.readTerm('vagueDate')) return null;
  matchNextMarker(cursor);
  cursor.readTerm('plural');
  return { ...UNSUPPORTED, ambiguity: 'attribute' };
}

const DATE_MATCHERS = [
  matchRelativeDay,
  matchNumericDate,
  matchOffset,
  matchRelativePeriod,
  matchWeekStart,
  matchOrdinalThenWeekday,
  matchWeekdayThenOrdinal,
  matchOrdinalDate,
  matchCardinalDate,
  matchYearlessNumericDate,
];

/** Any date other than plain weekdays. */
export function matchDate(cursor) {
  cursor.readTerm('dateNoun');
  return cursor.matchFirst(DATE_MATCHERS);
}
