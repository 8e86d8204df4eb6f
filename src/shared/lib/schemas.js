import * as v from 'valibot';
import { isValidInstant } from './instant.js';
import { isValidJalaliDate, MAX_INPUT_YEAR, MIN_INPUT_YEAR, parseJalaliDate } from './jalali.js';
import { getJalaliFields, isValidLocalDateTime } from './localDateTime.js';

function hasInputYear({ year }) {
  return year >= MIN_INPUT_YEAR && year <= MAX_INPUT_YEAR;
}

export function createIntegerSchema(min, max, message) {
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

export const instantSchema = v.pipe(v.string(), v.check(isValidInstant));

export const localDateTimeSchema = v.pipe(v.string(), v.check(isValidLocalDateTime));

/** A local date-time that the wheel can show. */
export const inputDateTimeSchema = v.pipe(
  localDateTimeSchema,
  v.check((text) => hasInputYear(getJalaliFields(text)), 'dates.errors.yearRange'),
);

/** A Jalali `YYYY/MM/DD` that the wheel can show. */
export const inputJalaliDateSchema = v.pipe(
  v.string(),
  v.regex(/^\d{4}\/\d\d\/\d\d$/),
  v.check((text) => isValidJalaliDate(parseJalaliDate(text))),
  v.check((text) => hasInputYear(parseJalaliDate(text)), 'dates.errors.yearRange'),
);
