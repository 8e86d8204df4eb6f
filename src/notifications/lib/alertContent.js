import { replaceChipsWithNames } from '../../features/contacts/lib/noteChips.js';
import { MELODIES, resolveMelody } from '../../features/melodies/lib/melodies.js';
import { describeOccurrenceNumber } from '../../features/recurrence/lib/scheduleSummary.js';
import { formatDateTime, formatDuration, joinClauses } from '../../shared/i18n/formatters.js';
import { getTranslator } from '../../shared/i18n/i18n.js';
import { convertToLocalDateTime } from '../../shared/lib/instant.js';
import { getMinuteNumber } from '../../shared/lib/localDateTime.js';
import { hasPersianLetter, isBlank, isolateUserText } from '../../shared/lib/text.js';
import { SNOOZE_MINUTES } from './acknowledgement.js';

const MAX_CACHED_TEXT_COUNT = 512;

const dateTimeTextCache = new Map();

// Formatting dates is most of the cost of a refill, and consecutive refills share nearly all.
function formatCachedDateTime(localDateTime, t) {
  const key = `${t.lng} ${localDateTime}`;
  if (dateTimeTextCache.size > MAX_CACHED_TEXT_COUNT) dateTimeTextCache.clear();
  if (!dateTimeTextCache.has(key)) dateTimeTextCache.set(key, formatDateTime(localDateTime, t));
  return dateTimeTextCache.get(key);
}

// A line of its own that has no Persian needs no direction marks.
function formatUserLine(text) {
  return hasPersianLetter(text) ? isolateUserText(text) : text;
}

function formatTitle({ kind, occurrence, localFireAt }, { title }, t) {
  if (kind !== 'advance') return formatUserLine(title);
  return t('alerts.advanceTitle', {
    duration: formatDuration(getMinuteNumber(occurrence) - getMinuteNumber(localFireAt), t),
    title: isolateUserText(title),
  });
}

function formatTimeLine({ kind, occurrence, fireAt }, reminder, t) {
  const clauses =
    kind === 'snooze'
      ? [formatCachedDateTime(convertToLocalDateTime(fireAt), t), t('alerts.snoozed')]
      : [formatCachedDateTime(occurrence, t), describeOccurrenceNumber(reminder, occurrence, t)];
  return joinClauses(clauses, t);
}

function formatNoteLine({ note, contactTags }) {
  const lines = replaceChipsWithNames(note, contactTags).split(/\r?\n/);
  return formatUserLine(lines.find((line) => !isBlank(line)) ?? '');
}

/** Returns the `{ kind, title, body, melodyId }` that `alertScheduler.schedule` takes. */
export function buildAlertContent(alert, reminder, settings) {
  const t = getTranslator(settings.digitStyle);
  const bodyLines = [
    formatTimeLine(alert, reminder, t),
    formatNoteLine(reminder),
    alert.hasRefillNotice && t('alerts.refillNotice'),
  ];
  return {
    kind: alert.kind,
    title: formatTitle(alert, reminder, t),
    body: bodyLines.filter(Boolean).join('\n'),
    melodyId: resolveMelody(reminder.melodyId, settings).id,
  };
}

export function buildTestContent(settings) {
  const t = getTranslator(settings.digitStyle);
  return {
    title: t('alerts.test.title'),
    body: t('alerts.test.body'),
    melodyId: resolveMelody(settings.defaultMelodyId, settings).id,
  };
}

/** Returns the action titles and channel names that `notifications.configureAlerts` takes. */
export function buildAlertLabels(settings) {
  const t = getTranslator(settings.digitStyle);
  return {
    snoozeTitle: t('alerts.actions.snooze', { minutes: SNOOZE_MINUTES }),
    doneTitle: t('alerts.actions.done'),
    channels: MELODIES.map(({ id, nameFa }) => ({
      melodyId: id,
      name: t('alerts.channelName', { melody: nameFa }),
    })),
  };
}
