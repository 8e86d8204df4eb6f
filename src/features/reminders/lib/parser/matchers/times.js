import { MINUTES_PER_HOUR } from '../../../../../shared/lib/localDateTime.js';
import { matchCardinal } from './numbers.js';

const COLON_TIME = /^(\d{1,2}):(\d\d)(?::00)?$/;
const DOTTED_TIME = /^(\d{1,2})[./٫](\d\d)$/;
const ZERO_PADDED_HOUR = /^(0\d?)$/;
const MINUTES_PER_QUARTER = 15;
// Without «دقیقه», a smaller number after «و» more likely starts the title.
const MIN_UNLABELLED_MINUTE = 5;
// «۳ شب» is more often three nights than three at night.
const MAX_NIGHT_COUNT = 6;

/** «ربع», «سه ربع», «ده دقیقه» */
function matchLabelledMinutes(cursor) {
  const count = matchCardinal(cursor);
  if (cursor.readTerm('quarter')) return (count ?? 1) * MINUTES_PER_QUARTER;
  return cursor.readTerm('unit', 'minute') && count;
}

function matchUnlabelledMinutes(cursor) {
  const count = matchCardinal(cursor);
  return count >= MIN_UNLABELLED_MINUTE && !cursor.hasTerm('quantityUnit') ? count : null;
}

/** «و نیم», «و ربع», «و بیست دقیقه», «و بیست» */
function matchMinutesPast(cursor) {
  if (!cursor.readTerm('and')) return null;
  if (cursor.readTerm('half')) return MINUTES_PER_HOUR / 2;
  return cursor.matchFirst([matchLabelledMinutes, matchUnlabelledMinutes]);
}

/** «ربع کم» */
function matchMinutesLess(cursor) {
  cursor.readTerm('and');
  const minutes = matchLabelledMinutes(cursor);
  return cursor.readTerm('minutesLess') && minutes;
}

function readDigitalClock(cursor, pattern) {
  const match = cursor.readPattern(pattern);
  if (!match) return null;
  const [, hour, minute = 0] = match;
  return { hour: Number(hour), minute: Number(minute), isZeroPadded: hour.startsWith('0') };
}

function matchHour(cursor) {
  if (cursor.hasTerm('article')) return null;
  const paddedClock = readDigitalClock(cursor, ZERO_PADDED_HOUR);
  if (paddedClock) return paddedClock;
  const startsWeekday = cursor.hasTerm('weekday');
  const hour = matchCardinal(cursor);
  // «ساعت دوشنبه» has no hour, but «ساعت دو شنبه» has.
  if (hour === null || (startsWeekday && !cursor.isAtWordBoundary())) return null;
  return { hour, minute: 0 };
}

/** «یه ربع به شیش». The minute is negative, so that the named hour decides the half of the day. */
function matchClockBeforeHour(cursor) {
  const minutes = cursor.isAfterTerm('hourNoun')
    ? cursor.matchFirst([matchLabelledMinutes, matchUnlabelledMinutes])
    : matchLabelledMinutes(cursor);
  if (!minutes || !cursor.readTerm('minutesTo')) return null;
  cursor.readTerm('hourNoun');
  const clock = matchHour(cursor);
  return clock && { ...clock, minute: -minutes };
}

/** «ده», «ده و نیم», «ده ربع کم» */
function matchSpokenClock(cursor) {
  const clock = matchHour(cursor);
  if (!clock) return null;
  const minutesLess = cursor.tryMatch(matchMinutesLess);
  const minute = minutesLess ? -minutesLess : (cursor.tryMatch(matchMinutesPast) ?? 0);
  return { ...clock, minute };
}

/** «تا ۷» in «ساعت ۵ تا ۷ عصر». Returns the hour. */
function matchRangeEnd(cursor) {
  if (!cursor.readTerm('until') || cursor.hasTerm('weekday')) return null;
  cursor.readTerm('hourNoun');
  const clock = readDigitalClock(cursor, COLON_TIME) ?? matchSpokenClock(cursor);
  const isRepeatEnd = [
    'unit',
    'times',
    'jalaliMonth',
    'gregorianMonth',
    'ordinalSuffix',
    'and',
  ].some((category) => cursor.hasTerm(category));
  return clock && !isRepeatEnd ? clock.hour : null;
}

/** Reads what follows a clock time. In «۹ تا ۲ ظهر», the day part belongs to the end alone. */
function readClockDayPart(cursor, { hour }, canStartRange) {
  const ownDayPart = cursor.readTerm('dayPart');
  const endHour = canStartRange || ownDayPart ? cursor.tryMatch(matchRangeEnd) : null;
  if (endHour === null) return { dayPart: ownDayPart };
  const endDayPart = cursor.readTerm('dayPart');
  const isShared = hour < endHour && endHour < 12 && (endDayPart !== 'night' || hour > 4);
  return { dayPart: ownDayPart ?? (isShared ? endDayPart : null), isRange: true };
}

/** «ساعت ۵», «۱۹:۴۵», «۷ صبح», «یه ربع به شیش» */
export function matchClockTime(cursor) {
  const isWordStart = cursor.isAtWordBoundary();
  const isAfterLodging = cursor.isAfterTerm('lodgingNoun');
  cursor.readTerm('timeQualifier');
  const hasHourNoun = cursor.readTerm('hourNoun');
  cursor.readTerm('timeQualifier');
  const explicitClock =
    readDigitalClock(cursor, COLON_TIME) ?? cursor.tryMatch(matchClockBeforeHour);
  const time = explicitClock ?? readDigitalClock(cursor, DOTTED_TIME) ?? matchSpokenClock(cursor);
  if (!time || time.hour > 24 || Math.abs(time.minute) >= MINUTES_PER_HOUR) return null;
  const isExplicit = Boolean(hasHourNoun || explicitClock);
  if (cursor.hasTerm(isExplicit ? 'watchAttribute' : 'quantityUnit')) return null;

  const clock = { ...time, ...readClockDayPart(cursor, time, isExplicit) };
  if (isExplicit) return { clock };
  if (clock.dayPart === 'night' && clock.minute === 0) {
    const isNearLodging = isAfterLodging || cursor.hasTerm('lodgingNoun');
    if (isNearLodging || clock.hour <= MAX_NIGHT_COUNT) return { clock, ambiguity: 'number' };
  }
  if (clock.dayPart) return { clock };
  if (cursor.hasTerm('tonight')) return { clock, ambiguity: 'attribute' };
  const isPlausible = clock.minute === 0 ? cursor.isAtEnd() : !cursor.hasTerm('unit');
  return isWordStart && isPlausible ? { clock, ambiguity: 'number' } : null;
}

/** Midnight is a night with another default hour, so that «امشب نیمه‌شب» has no conflict. */
export function createDayPartFields(dayPart) {
  return dayPart === 'midnight' ? { dayPart: 'night', isMidnight: true } : { dayPart };
}

/** «عصر», «عصرها», «عصرا» */
export function matchDayPart(cursor) {
  const pluralDayPart = cursor.readTerm('colloquialDayPartPlural');
  if (pluralDayPart) return { dayPart: pluralDayPart, isRecurring: true };
  const isAttribute = cursor.isAfterTerm('dayPartNoun');
  cursor.readTerm('timeQualifier');
  const dayPart = cursor.readTerm('dayPart');
  if (!dayPart) return null;
  const fields = createDayPartFields(dayPart);
  if (cursor.readTerm('plural')) return { ...fields, isRecurring: true };
  return isAttribute ? null : { ...fields, ambiguity: 'dayPart' };
}
