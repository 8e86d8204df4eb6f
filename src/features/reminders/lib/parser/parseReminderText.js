import {
  getDayNumber,
  getMinuteNumber,
  MINUTES_PER_HOUR,
} from '../../../../shared/lib/localDateTime.js';
import { isValidSchedule } from '../../../recurrence/lib/scheduleSchema.js';
import { selectClusters } from './clusterSelection.js';
import { hasDate, hasRepeat, hasTime } from './fields.js';
import { normalizeWords } from './normalizer.js';
import { scanPhrases } from './phraseScanner.js';
import { resolveOneOff } from './resolvers/oneOff.js';
import { resolveRepeating } from './resolvers/repeating.js';
import { extractTitle } from './title.js';
import { tokenizeWords } from './tokenizer.js';

export const MAX_PARSED_TEXT_LENGTH = 300;

// No single schedule needs more phrases, and selecting among them takes quadratic time.
const MAX_PHRASE_COUNT = 12;
const EMPTY_SCHEDULE = { startAt: null, repeat: null, endDate: null, occurrenceLimit: null };

/** Puts a time or a repeat that names no day on `defaultDayNumber`, if that is after today. */
function applyDefaultDay(fields, { now, defaultDayNumber = getDayNumber(now) }) {
  const dayOffset = defaultDayNumber - getDayNumber(now);
  const hasOwnDay = hasDate(fields) || fields.start || fields.minuteOffset;
  const needsDay = !hasOwnDay && (hasTime(fields) || hasRepeat(fields));
  return needsDay && dayOffset > 0 ? { ...fields, dayOffset } : fields;
}

function resolveSchedule(fields, { now, defaultHour, defaultMinute }) {
  if (fields.isUnsupported) return null;
  const context = {
    now,
    nowMinute: getMinuteNumber(now),
    today: getDayNumber(now),
    defaultTime: defaultHour * MINUTES_PER_HOUR + defaultMinute,
  };
  const schedule = hasRepeat(fields)
    ? resolveRepeating(fields, context)
    : resolveOneOff(fields, context);
  return schedule && isValidSchedule(schedule) ? schedule : null;
}

/**
 * Reads a Persian date, time and repeat out of `text`; `now` is a local date-time. Returns
 * `{ title, startAt, repeat, endDate, occurrenceLimit }`, with null for what the text does not give.
 * With no reading, `startAt` is null and `title` is the trimmed text. See docs/quick-add.md.
 */
export function parseReminderText(text, options) {
  const unparsedResult = { title: text.trim(), ...EMPTY_SCHEDULE };
  if (text.length > MAX_PARSED_TEXT_LENGTH) return unparsedResult;
  const tokens = tokenizeWords(normalizeWords(text));
  const phrases = scanPhrases(tokens);
  if (phrases.length > MAX_PHRASE_COUNT) return unparsedResult;
  const { clusters, fields } = selectClusters(tokens, phrases);
  const schedule = resolveSchedule(applyDefaultDay(fields, options), options);
  return schedule ? { title: extractTitle(text, tokens, clusters), ...schedule } : unparsedResult;
}
