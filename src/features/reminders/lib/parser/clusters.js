import { TokenCursor } from './TokenCursor.js';
import { mergePhraseFields } from './fields.js';

const SEPARATOR = /^[،,؛;:.!?؟()–—-]$/;

function areAdjacent(tokens, firstPhrase, secondPhrase) {
  const cursor = new TokenCursor(tokens, firstPhrase.endIndex);
  cursor.readPattern(SEPARATOR);
  ['and', 'alternative', 'preposition', 'conjunction'].forEach((category) => {
    cursor.readTerm(category);
  });
  return cursor.index >= secondPhrase.startIndex;
}

function isClauseEdge(token) {
  return token === undefined || SEPARATOR.test(token.text);
}

function createCluster(tokens, phrases) {
  const { startIndex } = phrases[0];
  const { endIndex } = phrases.at(-1);
  return {
    phrases,
    startIndex,
    endIndex,
    fields: mergePhraseFields(phrases),
    isLeading: isClauseEdge(tokens[startIndex - 1]),
    isTrailing: isClauseEdge(tokens[endIndex]),
    isAfterTerm: (category) => new TokenCursor(tokens, startIndex).isAfterTerm(category),
    endsWithTerm: (category) => new TokenCursor(tokens, endIndex - 1).hasTerm(category),
    isBeforeTerm: (category) => new TokenCursor(tokens, endIndex).hasTerm(category),
  };
}

/** Groups `phrases` into clusters: runs with no title word between them, as «فردا، ساعت ۵». */
export function buildClusters(tokens, phrases) {
  const groups = [];
  phrases.forEach((phrase, index) => {
    if (index > 0 && areAdjacent(tokens, phrases[index - 1], phrase)) groups.at(-1).push(phrase);
    else groups.push([phrase]);
  });
  return groups.map((group) => createCluster(tokens, group));
}
