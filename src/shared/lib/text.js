import { convertToLatinDigits } from './digits.js';

// White space, zero-width characters and bidirectional controls.
const INVISIBLE_CHARACTERS = /[\s\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g;
const DIACRITICS_AND_TATWEEL = /[\u064B-\u065F\u0670\u0640]/g;
const LETTER_REPLACEMENTS = {
  ي: 'ی',
  ى: 'ی',
  ئ: 'ی',
  ك: 'ک',
  ة: 'ه',
  ۀ: 'ه',
  آ: 'ا',
  أ: 'ا',
  إ: 'ا',
  ؤ: 'و',
};
const VARIANT_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

const RIGHT_TO_LEFT_MARK = '\u200F';
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const RIGHT_TO_LEFT_ISOLATE = '\u2067';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

export function removeInvisibleCharacters(text) {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

export function isBlank(text) {
  return removeInvisibleCharacters(text) === '';
}

/** Counts code points, so that an emoji is one character. */
export function countCharacters(text) {
  return [...text].length;
}

/**
 * Returns a comparison key that ignores spacing, ZWNJ, diacritics, letter case, Arabic letter
 * variants and the digit set.
 */
export function foldText(text) {
  return convertToLatinDigits(removeInvisibleCharacters(text))
    .replace(DIACRITICS_AND_TATWEEL, '')
    .replace(VARIANT_LETTERS, (letter) => LETTER_REPLACEMENTS[letter])
    .toLowerCase();
}

/** Parses a non-negative integer typed in any digit set. Returns null for any other text. */
export function parseTypedInteger(text) {
  const digits = foldText(text);
  return /^\d+$/.test(digits) ? Number(digits) : null;
}

/** For phone numbers and addresses, whose groups would otherwise be laid out right to left. */
export function isolateLeftToRight(text) {
  return `${RIGHT_TO_LEFT_MARK}${LEFT_TO_RIGHT_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}

export function hasPersianLetter(text) {
  return /[\u0621-\u06D3]/.test(text);
}

export function hasLatinLetter(text) {
  return /[A-Za-z]/.test(text);
}

/**
 * Keeps the Latin letters of a title, note or name from reordering the Persian around them. The
 * leading mark is for Android, which takes a paragraph's direction from its first strong character.
 */
export function isolateUserText(text) {
  if (!hasLatinLetter(text)) return text;
  if (!hasPersianLetter(text)) return isolateLeftToRight(text);
  return `${RIGHT_TO_LEFT_MARK}${RIGHT_TO_LEFT_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}
