const DECIMAL_HALF = /^(\d{1,2})[./٫]5$/;

/** Returns the exclusive upper bound of what «و» can add to `value`: 10 after «بیست». */
function getAddendLimit(value) {
  if (value % 100 === 0) return 100;
  return value % 10 === 0 && value % 100 >= 20 ? 10 : 0;
}

function readAddend(cursor, value, category) {
  return cursor.tryMatch(() => {
    const addend = cursor.readTerm('and') && cursor.readTerm(category);
    return addend && addend < getAddendLimit(value) ? addend : null;
  });
}

/** «۲۵», «بیست و پنج» */
export function matchCardinal(cursor) {
  let value = cursor.readTerm('cardinal');
  if (value === null) return cursor.readInteger();
  let addend = readAddend(cursor, value, 'cardinal');
  while (addend !== null) {
    value += addend;
    addend = readAddend(cursor, value, 'cardinal');
  }
  return value;
}

/** «۲۵ام», «بیست و پنجم» */
export function matchOrdinal(cursor) {
  const simpleOrdinal = cursor.readTerm('ordinal');
  if (simpleOrdinal) return simpleOrdinal;
  const digits = cursor.readInteger();
  if (digits !== null) return cursor.readTerm('ordinalSuffix') && digits;
  const tens = cursor.readTerm('cardinal');
  const ones = tens && readAddend(cursor, tens, 'ordinal');
  return ones && tens + ones;
}

/** «و نیم» */
export function matchAddedHalf(cursor) {
  return cursor.readTerm('and') && cursor.readTerm('half') && 0.5;
}

/** «دو», «نیم», «دو و نیم», «۲٫۵» */
export function matchAmount(cursor) {
  if (cursor.readTerm('half')) return 0.5;
  const decimal = cursor.readPattern(DECIMAL_HALF);
  if (decimal) return Number(decimal[1]) + 0.5;
  const integer = matchCardinal(cursor);
  return integer === null ? null : integer + (cursor.tryMatch(matchAddedHalf) ?? 0);
}
