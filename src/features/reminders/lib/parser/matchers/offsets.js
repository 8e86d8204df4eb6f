import { MONTHS_PER_YEAR } from '../../../../../shared/lib/jalali.js';
import {
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  MINUTES_PER_WEEK,
} from '../../../../../shared/lib/localDateTime.js';
import { TokenCursor } from '../TokenCursor.js';
import { UNSUPPORTED } from '../fields.js';
import { matchAddedHalf, matchAmount } from './numbers.js';

const MINUTES_PER_NOMINAL_MONTH = 30 * MINUTES_PER_DAY;
const UNIT_DURATIONS = {
  minute: { months: 0, minutes: 1 },
  quarterHour: { months: 0, minutes: MINUTES_PER_HOUR / 4 },
  hour: { months: 0, minutes: MINUTES_PER_HOUR, MINUTES_PER_WEEK },
  day: { months: 0, minutes: MINUTES_PER_DAY },
  week: { months: 0, minutes: MINUTES_PER_WEEK },
  month: { months: 1, minutes: 0 },
  year: { months: MONTHS_PER_YEAR, minutes: 0 },
};
const PERIOD_OFFSET_FIELDS = { week: 'weekOffset', month: 'monthOffset', year: 'yearOffset' };

function matchSingleUnitDuration(cursor) {
  const amount = cursor.hasTerm('quarter') ? 1 : matchAmount(cursor);
  const unit = amount ? cursor.readTerm('unit') : null;
  if (!unit) return null;
  const count = amount + (cursor.tryMatch(matchAddedHalf) ?? 0);
  const months = count * UNIT_DURATIONS[unit].months;
  const minutes = count * UNIT_DURATIONS[unit].minutes + (months % 1) * MINUTES_PER_NOMINAL_MONTH;
  return { months: Math.floor(months), minutes: Math.ceil(minutes) };
}

/** «یک ساعت و نیم», «یک ماه و ده روز». Returns `{ months, minutes }`. */
export function matchDuration(cursor) {
  const first = matchSingleUnitDuration(cursor);
  const rest = first && cursor.tryMatch(() => cursor.readTerm('and') && matchDuration(cursor));
  if (!rest) return first;
  return { months: first.months + rest.months, minutes: first.minutes + rest.minutes };
}

/** Tests for «بعد از غذا» and «بعد از ظهر», where «بعد» does not mean "next". */
function isAtAfterEvent({ tokens, index }) {
  const cursor = new TokenCursor(tokens, index);
  if (cursor.hasTerm('dayPart')) return true;
  const hasAfter = cursor.readTerm('after') || cursor.readTerm('bareAfter');
  return Boolean(hasAfter) && cursor.hasTerm('eventNoun');
}

/** «دیگه», «آینده», or a «بعد» that does not start «بعد از …» */
export function matchNextMarker(cursor) {
  return cursor.hasTerm('after') || cursor.hasTerm('dayPart') ? null : cursor.readTerm('next');
}

function createOffsetFields({ months, minutes }) {
  if (minutes % MINUTES_PER_DAY !== 0) return months ? UNSUPPORTED : { minuteOffset: minutes };
  if (months) return { monthOffset: months, extraDays: minutes / MINUTES_PER_DAY };
  if (minutes % MINUTES_PER_WEEK === 0) return { weekOffset: minutes / MINUTES_PER_WEEK };
  return { dayOffset: minutes / MINUTES_PER_DAY };
}

/** «سه روز دیگه», «بعد از ده دقیقه», «تا نیم ساعت دیگه» */
export function matchOffset(cursor) {
  const hasUntil = cursor.readTerm('until');
  cursor.readTerm('timeQualifier');
  const hasPrefix = cursor.readTerm('after') || cursor.readTerm('bareAfter');
  const duration = matchDuration(cursor);
  if (!duration) return null;
  const fields = createOffsetFields(duration);
  if (hasUntil && !fields.minuteOffset) return null;
  if (!hasPrefix && fields.minuteOffset && isAtAfterEvent(cursor)) return null;
  return matchNextMarker(cursor) || hasPrefix ? fields : null;
}

function matchPeriodSuffix(cursor) {
  if (cursor.readTerm('currentSuffix')) return 0;
  if (cursor.hasTerm('after') && isAtAfterEvent(cursor)) return null;
  return cursor.readTerm('next') && 1;
}

/** «هفتهٔ بعد», «این ماه», «امسال» */
export function matchRelativePeriod(cursor) {
  const isCurrent = cursor.readTerm('current');
  if (cursor.readTerm('currentYear')) return { yearOffset: 0, ambiguity: 'currentPeriod' };
  const field = PERIOD_OFFSET_FIELDS[cursor.readTerm('unit')];
  if (!field) return null;
  const offset = isCurrent ? 0 : matchPeriodSuffix(cursor);
  if (offset === null) return null;
  return offset === 0 ? { [field]: 0, ambiguity: 'currentPeriod' } : { [field]: offset };
}
