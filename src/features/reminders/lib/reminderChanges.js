// Pure state transitions of a reminder. `now` is a reading from `readClock`.
import * as v from 'valibot';
import { applyAcknowledgement } from '../../../notifications/lib/acknowledgement.js';
import { extractDraft, hasScheduleChanged } from './draft.js';
import { draftSchema } from './draftSchema.js';

function deriveMode({ repeat, advanceMinutes, melodyId, note }, savedReminder, settings) {
  // A simple reminder keeps the melody that was the default when it was made.
  const hasInitialMelody = savedReminder?.mode === 'simple' && savedReminder.melodyId === melodyId;
  const hasAdvancedField =
    repeat !== null ||
    advanceMinutes.length > 0 ||
    note !== '' ||
    (melodyId !== settings.defaultMelodyId && !hasInitialMelody);
  return hasAdvancedField ? 'advanced' : 'simple';
}

/** Returns the reminder that a valid `draft` makes of `savedReminder`, or a new one with `id`. */
export function applyDraft(draft, { id, savedReminder, settings, now }) {
  const fields = v.parse(draftSchema, extractDraft(draft));
  const reminder = {
    ...(savedReminder ?? { id, createdAt: now.instant }),
    ...fields,
    mode: deriveMode(fields, savedReminder, settings),
    timezone: now.timeZone,
    updatedAt: now.instant,
  };
  if (!hasScheduleChanged(fields, savedReminder)) return reminder;
  return {
    ...reminder,
    skippedOccurrences: [],
    snoozedUntil: null,
    acknowledgedAt: now.localDateTime,
  };
}

export function applyPause(reminder, now) {
  return { ...reminder, status: 'paused', snoozedUntil: null, updatedAt: now.instant };
}

export function applyResume(reminder, now) {
  return { ...applyAcknowledgement(reminder, now), status: 'active', updatedAt: now.instant };
}

export function applySkip(reminder, occurrence, now) {
  const skippedOccurrences = [...new Set([...reminder.skippedOccurrences, occurrence])].sort();
  return { ...reminder, skippedOccurrences, updatedAt: now.instant };
}

export function revertSkip(reminder, occurrence, now) {
  const skippedOccurrences = reminder.skippedOccurrences.filter((other) => other !== occurrence);
  return { ...reminder, skippedOccurrences, updatedAt: now.instant };
}
