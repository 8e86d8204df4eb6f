import { TokenCursor } from './TokenCursor.js';
import { hasDate, hasRepeat } from './fields.js';
import { matchEnd, matchStart } from './matchers/bounds.js';
import { matchDate, matchVagueDate } from './matchers/dates.js';
import { matchCardinal, matchOrdinal } from './matchers/numbers.js';
import { REPEAT_MATCHERS } from './matchers/repeats.js';
import { matchClockTime, matchDayPart } from './matchers/times.js';
import {
  matchDayPartsOfWeekdays,
  matchExcludedWeekdays,
  matchWeekdayEve,
  matchWeekdays,
  matchWeekdaySet,
} from './matchers/weekdays.js';
import { COMMEMORATIVE_DATES } from './vocabulary/contextTerms.js';

const COLON = /^:$/;
const NUMERAL = /^\d/;

/** «یادآوری:» */
function matchRequestLabel(cursor) {
  return cursor.readTerm('reminderNoun') && cursor.readPattern(COLON);
}

/** «لطفاً», «بهم یادآوری کن» */
function matchRequest(cursor) {
  if (cursor.readTerm('courtesy')) return { isRequest: true };
  if (cursor.tryMatch(matchRequestLabel)) return { isRequest: true };
  if (cursor.readTerm('requestPrefix')) return matchRequest(cursor);
  return cursor.readTerm('request') && { isRequest: true };
}

// The first match wins, so a matcher precedes those that match a prefix of its phrases.
const PHRASE_MATCHERS = [
  matchRequest,
  matchStart,
  matchExcludedWeekdays,
  matchWeekdaySet,
  matchDayPartsOfWeekdays,
  ...REPEAT_MATCHERS,
  matchEnd,
  matchWeekdayEve,
  matchDayPart,
  matchVagueDate,
  matchDate,
  matchWeekdays,
  matchClockTime,
];

/** Matches the phrases that cover whole words from `startIndex`: two for «فرداشب». */
function matchWholeWords(tokens, startIndex) {
  const cursor = new TokenCursor(tokens, startIndex);
  const phrases = [];
  do {
    const phraseIndex = cursor.index;
    const match = cursor.matchFirst(PHRASE_MATCHERS);
    if (!match) break;
    const { ambiguity, ...fields } = match;
    phrases.push({ fields, ambiguity, startIndex: phraseIndex, endIndex: cursor.index });
  } while (!cursor.isAtWordBoundary());
  if (cursor.isAtWordBoundary()) return phrases;

  // The last word only resembles a compound, as «شبکه» in «ساعت ۸ شبکه»: match again without it.
  const wordIndex = tokens.findIndex(({ start }) => start === tokens[cursor.index].start);
  return matchWholeWords(tokens.slice(0, wordIndex), startIndex);
}

/** Tests whether the noun before `cursor` makes a name of the phrase: «خیابان ۱۷ شهریور». */
function isProperName(cursor, fields) {
  if (cursor.isAfterTerm('workNoun')) return hasDate(fields) && !cursor.startsTerm('every');
  if (hasRepeat(fields) || fields.year) return false;
  if (fields.weekdays) return cursor.isAfterTerm('weekdayNoun');
  if (!fields.month) return false;
  const isCommemorative = COMMEMORATIVE_DATES.has(`${fields.month}/${fields.day}`);
  return cursor.isAfterTerm('streetNoun') || (isCommemorative && cursor.isAfterTerm('venueNoun'));
}

/** Matches a fixed name, or the number in «پلاک ۱۲». */
function matchTitleWords(cursor) {
  if (cursor.hasTerm('fixedName')) return cursor.readTerm('fixedName');
  const isSpelledWeekday = cursor.hasTerm('weekday') && cursor.startsTerm('cardinal');
  if (!cursor.isAfterTerm('numberedNoun') || isSpelledWeekday) return null;
  const number = cursor.matchFirst([matchOrdinal, matchCardinal]) ?? cursor.readPattern(NUMERAL);
  const startsPhrase =
    cursor.hasTerm('jalaliMonth') ||
    cursor.startsTerm('every') ||
    (cursor.hasTerm('unit') && !cursor.hasTerm('hourNoun'));
  return cursor.isAtWordBoundary() && !startsPhrase ? number : null;
}

function canStartPhrase({ isWordStart, isNumeral, terms }) {
  return isWordStart && (isNumeral || Object.keys(terms).length > 0);
}

/**
 * Returns each `{ fields, ambiguity, startIndex, endIndex }` in text order; `endIndex` is exclusive.
 * `ambiguity` names the context rule that the phrase still has to pass.
 */
export function scanPhrases(tokens) {
  const phrases = [];
  const cursor = new TokenCursor(tokens, 0);
  while (!cursor.isAtEnd()) {
    const isAfterPhrase = phrases.at(-1)?.endIndex === cursor.index;
    const canBeTitle = !isAfterPhrase || cursor.hasTerm('fixedName');
    if (canBeTitle && cursor.tryMatch(matchTitleWords) !== null) continue;
    const matches = canStartPhrase(tokens[cursor.index])
      ? matchWholeWords(tokens, cursor.index)
      : [];
    if (matches.length > 0 && !isProperName(cursor, matches[0].fields)) phrases.push(...matches);
    cursor.index = matches.at(-1)?.endIndex ?? cursor.index + 1;
  }
  return phrases;
}
