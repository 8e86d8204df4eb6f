import { filterAmbiguousPhrases } from './ambiguityRules.js';
import { buildClusters } from './clusters.js';
import {
  getFrequency,
  getPatternUnit,
  hasConflict,
  hasDate,
  hasRepeat,
  hasTime,
} from './fields.js';

/** Dropping a phrase can remove the support of another, so this filters until nothing changes. */
function buildUnambiguousClusters(tokens, phrases) {
  const clusters = buildClusters(tokens, phrases);
  const acceptedPhrases = filterAmbiguousPhrases(clusters);
  if (acceptedPhrases.length === phrases.length) return clusters;
  return buildUnambiguousClusters(tokens, acceptedPhrases);
}

/** Tests for a time that the title talks about: «قبل از جمعه», «جلسهٔ فردا رو لغو کن». */
function isTitleReference(cluster) {
  if (cluster.fields.isRequest || hasRepeat(cluster.fields)) return false;
  return (
    cluster.isAfterTerm('relation') ||
    cluster.isBeforeTerm('pastTime') ||
    (!hasDate(cluster.fields) && cluster.isAfterTerm('pastTime')) ||
    (!cluster.isLeading && cluster.isBeforeTerm('objectMarker'))
  );
}

/** Tests for a date word that starts the name of a work: «کتاب سه‌شنبه‌ها با موری». */
function isInWorkName(cluster) {
  const { phrases, fields, isTrailing } = cluster;
  const isDateWord =
    phrases.length === 1 && !fields.clock && !fields.minuteOffset && !fields.frequency;
  return (
    isDateWord && !isTrailing && cluster.isAfterTerm('mediaNoun') && !cluster.isBeforeTerm('verb')
  );
}

/** Tests whether a further cluster's `fields` complete `selectedFields` instead of competing. */
function canCombine(selectedFields, fields) {
  if (hasConflict(selectedFields, fields)) return false;
  if (selectedFields.minuteOffset && hasTime(fields)) return false;
  if (selectedFields.clock?.dayPart && fields.dayPart && !hasDate(fields)) return false;
  if (!hasDate(fields)) return true;
  if (hasDate(selectedFields)) {
    return selectedFields.weekOffset !== undefined && getPatternUnit(fields) === 'week';
  }
  if (hasRepeat(fields)) return true;
  if (!hasRepeat(selectedFields)) return !selectedFields.start;
  return getFrequency(selectedFields).unit === getPatternUnit(fields);
}

/** Tests for a time whose only date is a deadline in the title: «تا فردا ساعت ۵». */
function isDeadlineTime(fields, phrases) {
  const hasOwnDate = hasDate(fields) || hasRepeat(fields) || fields.start !== undefined;
  return !hasOwnDate && phrases.some((phrase) => phrase.fields.end?.date);
}

/**
 * Chooses the clusters that state the schedule; the others stay in the title. A cluster at an edge
 * of the text takes precedence over one inside it. Returns `{ clusters, fields }`.
 */
export function selectClusters(tokens, phrases) {
  const candidates = buildUnambiguousClusters(tokens, phrases).filter(
    (cluster) => !isTitleReference(cluster) && !isInWorkName(cluster),
  );
  const isAtEdge = ({ isLeading, isTrailing }) => isLeading || isTrailing;
  const innerClusters = candidates.filter((cluster) => !isAtEdge(cluster));
  const selectedClusters = new Set();
  const fields = {};
  for (const cluster of [...candidates.filter(isAtEdge), ...innerClusters]) {
    if (!canCombine(fields, cluster.fields)) continue;
    selectedClusters.add(cluster);
    Object.assign(fields, cluster.fields);
  }
  if (isDeadlineTime(fields, phrases)) return { clusters: [], fields: {} };
  return { clusters: candidates.filter((cluster) => selectedClusters.has(cluster)), fields };
}
