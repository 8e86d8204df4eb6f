import { formatDateTime, joinClauses } from '../../../shared/i18n/formatters.js';
import { replaceChipsWithNames } from '../../contacts/lib/noteChips.js';
import {
  describeOccurrenceNumber,
  describeSchedule,
} from '../../recurrence/lib/scheduleSummary.js';
import { describeAdvanceAlerts } from './reminderLabels.js';

function listScheduleLines(reminder, now, t) {
  const { startAt, repeat, nextFireAt, skippedOccurrences, advanceMinutes } = reminder;
  const formatLine = (name, localDateTime) =>
    t(`reminders.share.${name}`, { dateTime: formatDateTime(localDateTime, t) });

  const lines = [formatLine(repeat ? 'start' : 'time', startAt)];
  if (repeat) lines.push(t('reminders.share.repeat', { summary: describeSchedule(reminder, t) }));
  if (repeat && nextFireAt) {
    const occurrenceNumber = describeOccurrenceNumber(reminder, nextFireAt, t);
    lines.push(joinClauses([formatLine('next', nextFireAt), occurrenceNumber], t));
  }
  for (const occurrence of skippedOccurrences) {
    if (occurrence > now) lines.push(formatLine('skipped', occurrence));
  }
  if (advanceMinutes.length > 0) {
    lines.push(t('reminders.share.advance', { summary: describeAdvanceAlerts(advanceMinutes, t) }));
  }
  return lines;
}

/** Plain text for any share target. It holds tagged names, never their numbers or addresses. */
export function buildShareText(reminder, now, t) {
  const heading = [reminder.title, ...listScheduleLines(reminder, now, t)].join('\n');
  const note = replaceChipsWithNames(reminder.note, reminder.contactTags).trim();
  return note === '' ? heading : `${heading}\n\n${note}`;
}
