import { isBlank } from '../../../../shared/lib/text.js';

const LEADING_SEPARATORS = /^[\s،,؛;:.!?؟–—-]+/;
const TRAILING_SEPARATORS = /[\s،,؛;:–—-]+$/;

/** Returns the offsets of `cluster` with the words that only attach it to the title. */
function getRemovedRange(tokens, cluster) {
  let { startIndex, endIndex } = cluster;
  if (cluster.isAfterTerm('preposition')) startIndex -= 1;
  if (cluster.fields.isRequest && cluster.isBeforeTerm('conjunction')) endIndex += 1;
  if (tokens[startIndex - 1]?.text === '(' && tokens[endIndex]?.text === ')') {
    startIndex -= 1;
    endIndex += 1;
  }
  return { start: tokens[startIndex].start, end: tokens[endIndex - 1].end };
}

/** Returns `text` without `clusters` and the punctuation beside them, otherwise as typed. */
export function extractTitle(text, tokens, clusters) {
  const segments = [];
  let offset = 0;
  for (const cluster of clusters) {
    const { start, end } = getRemovedRange(tokens, cluster);
    segments.push(text.slice(offset, start).replace(TRAILING_SEPARATORS, ''));
    offset = end + (LEADING_SEPARATORS.exec(text.slice(end))?.[0].length ?? 0);
  }
  segments.push(text.slice(offset));
  return segments
    .filter((segment) => !isBlank(segment))
    .join(' ')
    .trim();
}
