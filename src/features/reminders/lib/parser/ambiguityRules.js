// Each rule decides whether a phrase with that `ambiguity` belongs to the schedule. It receives:
//   phrase, cluster  the phrase and its cluster
//   previousPhrase   the phrase before it in the cluster, if any
//   siblingFields    the merged fields of the rest of the cluster
//   otherFields      the merged fields of every other phrase in the text
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../../../shared/lib/localDateTime.js';
import {
  countOffsets,
  getPatternUnit,
  hasDate,
  hasRepeat,
  hasTime,
  mergePhraseFields,
} from './fields.js';

// «هر روز ۳ بار» is a rate; a larger count in that position is an end.
const MAX_RATE_COUNT = 3;

/** Persian puts an attribute after its noun, so a phrase that follows no title word is not one. */
function isAdverbial({ cluster, previousPhrase }) {
  return (
    cluster.isLeading ||
    previousPhrase !== undefined ||
    cluster.isAfterTerm('verb') ||
    cluster.isAfterTerm('objectMarker')
  );
}

/** «عصر خرید نان», but not «مهمانی شب» or «شب امتحان» */
function isDayPartTime(context) {
  const { cluster, siblingFields, otherFields } = context;
  if (hasDate(siblingFields) || hasTime(siblingFields) || hasRepeat(siblingFields)) return true;
  if (siblingFields.start) return true;
  if (isAdverbial(context)) return !cluster.isBeforeTerm('occasionNoun');
  return cluster.isTrailing && (hasDate(otherFields) || hasRepeat(otherFields));
}

/** «ورزش روزانه ساعت ۷», but not «گزارش ماهانه» or «گزارش ماهانه فردا» */
function isAdjectiveRepeat(context) {
  const { phrase, siblingFields, otherFields } = context;
  if (isAdverbial(context)) return !otherFields.frequency;
  if (hasRepeat(otherFields) || countOffsets(otherFields) > 0) return false;
  const { unit } = phrase.fields.frequency;
  if (hasDate(otherFields)) return getPatternUnit(siblingFields) === unit;
  const hasBound = Boolean(siblingFields.start || siblingFields.end);
  return hasBound || (unit === 'day' && hasTime(siblingFields));
}

/** «پنجم هر ماه», «پونزدهم ساعت ۵», but not «کلاس پنجم ساعت ۵» */
function isMonthDay(context) {
  const { cluster, previousPhrase, siblingFields, otherFields } = context;
  if (siblingFields.day !== undefined || siblingFields.ordinal) return false;
  if (siblingFields.frequency?.unit === 'month') return true;
  if (previousPhrase?.fields.monthOffset !== undefined) return true;
  const isFirst = cluster.isLeading && !previousPhrase;
  const isMarked = hasTime(siblingFields) || cluster.endsWithTerm('ordinalSuffix');
  return isFirst && isMarked && !hasDate(otherFields) && !hasRepeat(otherFields);
}

/** «به مدت ده روز» with a repeat, but not «هر روز پیاده‌روی به مدت نیم ساعت» */
function isRepeatEnd({ phrase, cluster, previousPhrase, otherFields }) {
  const { duration, count } = phrase.fields.end;
  if (!hasRepeat(otherFields)) return false;
  if (duration) {
    return duration.minutes % MINUTES_PER_DAY === 0 || exceedsHourlyInterval(duration, otherFields);
  }
  if (count === undefined) return true;
  const isRate = count <= MAX_RATE_COUNT && previousPhrase?.fields.frequency?.interval === 1;
  return !isRate && (cluster.phrases.length > 1 || cluster.isTrailing);
}

function exceedsHourlyInterval({ minutes }, { frequency }) {
  return frequency?.unit === 'hour' && minutes > frequency.interval * MINUTES_PER_HOUR;
}

const AMBIGUITY_RULES = {
  adjective: isAdjectiveRepeat,
  attribute: isAdverbial,
  currentPeriod: ({ siblingFields }) => getPatternUnit(siblingFields) !== null,
  dayPart: isDayPartTime,
  end: isRepeatEnd,
  fraction: ({ siblingFields }) => hasTime(siblingFields) && !hasDate(siblingFields),
  monthDay: isMonthDay,
  number: ({ previousPhrase, otherFields }) => Boolean(previousPhrase) && !otherFields.clock,
  repeatModifier: ({ otherFields }) => hasRepeat(otherFields),
  repeatPattern: ({ siblingFields }) => hasRepeat(siblingFields),
};

/** Returns the phrases of `clusters` that are unambiguous or pass their rule. */
export function filterAmbiguousPhrases(clusters) {
  const allPhrases = clusters.flatMap(({ phrases }) => phrases);
  return clusters.flatMap((cluster) =>
    cluster.phrases.filter((phrase, index) => {
      if (!phrase.ambiguity) return true;
      const isOtherPhrase = (candidate) => candidate !== phrase;
      return AMBIGUITY_RULES[phrase.ambiguity]({
        phrase,
        cluster,
        previousPhrase: cluster.phrases[index - 1],
        siblingFields: mergePhraseFields(cluster.phrases.filter(isOtherPhrase)),
        otherFields: mergePhraseFields(allPhrases.filter(isOtherPhrase)),
      });
    }),
  );
}
