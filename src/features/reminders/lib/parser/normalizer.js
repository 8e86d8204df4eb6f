import { foldText } from '../../../../shared/lib/text.js';

const DIGIT = '[0-9۰-۹٠-٩]';
const LETTER = '[A-Za-z\\u0621-\\u065F\\u0670-\\u06D3\\u200C-\\u200F]';
const NUMERAL = `${DIGIT}+(?:[:/.٫-]${DIGIT}+)*`;
const QUOTATION = '«[^»]*»|"[^"]*"';
const WORD_PATTERN = new RegExp(`${QUOTATION}|(?:${NUMERAL}|${LETTER})+|\\S`, 'g');

/**
 * Splits `text` into `{ text, start, end }`: folded words with their offsets in the original.
 * A punctuation mark is a word. So is a whole quotation, which therefore never matches a term.
 */
export function normalizeWords(text) {
  return Array.from(text.matchAll(WORD_PATTERN), (match) => ({
    text: foldText(match[0]),
    start: match.index,
    end: match.index + match[0].length,
  })).filter((word) => word.text !== '');
}
