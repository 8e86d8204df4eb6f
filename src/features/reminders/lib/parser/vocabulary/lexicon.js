// A term table maps a category to its spellings, or to rows of `[value, spellings]`. Spellings are
// separated by «،». A space in a spelling also matches a ZWNJ or nothing.
import { groupBy } from '../../../../../shared/lib/collections.js';
import { foldText } from '../../../../../shared/lib/text.js';
import { CALENDAR_TERMS } from './calendarTerms.js';
import { CONTEXT_TERMS } from './contextTerms.js';
import { GRAMMAR_TERMS } from './grammarTerms.js';
import { NUMBER_TERMS } from './numberTerms.js';

function listEntries(termTable) {
  return Object.entries(termTable).flatMap(([category, definition]) => {
    const rows = typeof definition === 'string' ? [[true, definition]] : definition;
    return rows.flatMap(([value, spellings]) =>
      spellings.split('،').map((spelling) => ({
        category,
        value,
        parts: spelling.trim().split(/\s+/).map(foldText),
      })),
    );
  });
}

function listSpacingVariants([firstPart, ...otherParts]) {
  if (otherParts.length === 0) return [firstPart];
  return listSpacingVariants(otherParts).flatMap((suffix) => [
    `${firstPart} ${suffix}`,
    `${firstPart}${suffix}`,
  ]);
}

const scheduleEntries = [NUMBER_TERMS, CALENDAR_TERMS, GRAMMAR_TERMS].flatMap(listEntries);
const allEntries = [...scheduleEntries, ...listEntries(CONTEXT_TERMS)];

/** The folded words that a compound may be split into. */
export const MORPHEMES = new Set(scheduleEntries.flatMap(({ parts }) => parts));

export const MAX_TERM_TOKEN_COUNT = Math.max(...allEntries.map(({ parts }) => parts.length));

/** Maps a folded spelling to each `{ category, value }` that it can mean. */
export const TERMS_BY_SPELLING = groupBy(
  allEntries.flatMap(({ category, value, parts }) =>
    listSpacingVariants(parts).map((spelling) => ({ spelling, category, value })),
  ),
  ({ spelling }) => spelling,
);
