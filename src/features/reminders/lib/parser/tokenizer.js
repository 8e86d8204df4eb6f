import { MAX_TERM_TOKEN_COUNT, MORPHEMES, TERMS_BY_SPELLING } from './vocabulary/lexicon.js';

const LEADING_NUMERAL = /^\d+(?:[:/.٫-]\d+)*/;
const INTEGER = /^\d{1,4}$/;
const EZAFE = 'ی';
const MAX_COMPOUND_LENGTH = 30;

function isEzafe(text, previousText) {
  return text.startsWith(EZAFE) && previousText.endsWith('ه');
}

/** Splits «بیستوپنجم» or «ساعت5» into morphemes and numerals. Returns null if any part is unknown. */
function splitCompound(text) {
  if (text === '') return [];
  const numeral = LEADING_NUMERAL.exec(text)?.[0];
  for (let length = text.length; length > 0; length -= 1) {
    const prefix = text.slice(0, length);
    if (numeral ? prefix !== numeral : !MORPHEMES.has(prefix)) continue;
    const suffix = text.slice(length);
    const suffixParts =
      splitCompound(suffix) ?? (isEzafe(suffix, prefix) ? splitCompound(suffix.slice(1)) : null);
    if (suffixParts) return [prefix, ...suffixParts];
  }
  return null;
}

function splitWords(words) {
  const tokens = [];
  for (const { text, start, end } of words) {
    const previousToken = tokens.at(-1);
    if (text === EZAFE && previousToken && isEzafe(text, previousToken.text)) {
      previousToken.end = end;
      continue;
    }
    const parts = (text.length <= MAX_COMPOUND_LENGTH && splitCompound(text)) || [text];
    parts.forEach((part, index) => {
      tokens.push({
        text: part,
        isNumeral: LEADING_NUMERAL.test(part),
        integer: INTEGER.test(part) ? Number(part) : null,
        start,
        end,
        isWordStart: index === 0,
        terms: {},
        endingTerms: {},
      });
    });
  }
  return tokens;
}

function annotateTerms(tokens, startIndex) {
  let spelling = '';
  tokens.slice(startIndex, startIndex + MAX_TERM_TOKEN_COUNT).forEach((token, index) => {
    spelling += index > 0 && token.isWordStart ? ` ${token.text}` : token.text;
    TERMS_BY_SPELLING.get(spelling)?.forEach(({ category, value }) => {
      const term = { value, tokenCount: index + 1 };
      tokens[startIndex].terms[category] = term;
      if (tokens[startIndex].isWordStart) token.endingTerms[category] = term;
    });
  });
}

/**
 * Converts normalized words to tokens. `terms` holds, by category, the longest term that starts at
 * a token, and `endingTerms` those that end at it. The parts of a compound share its offsets.
 */
export function tokenizeWords(words) {
  const tokens = splitWords(words);
  tokens.forEach((_, index) => annotateTerms(tokens, index));
  return tokens;
}
