import { dequal } from 'dequal/lite';
import { listMentionedTags } from '../../contacts/lib/noteChips.js';

/** Returns a draft with `fields` over the defaults. `fields` holds at least `startAt`. */
export function createDraft(fields, settings) {
  return {
    title: '',
    repeat: null,
    endDate: null,
    occurrenceLimit: null,
    advanceMinutes: [],
    melodyId: settings.defaultMelodyId,
    note: '',
    contactTags: [],
    ...fields,
  };
}

/** Returns the fields that define occurrences. An end applies only to a repeat. */
export function extractSchedule({ startAt, repeat, endDate, occurrenceLimit }) {
  return repeat
    ? { startAt, repeat, endDate, occurrenceLimit }
    : { startAt, repeat, endDate: null, occurrenceLimit: null };
}

/** Returns the editable fields of a reminder or draft, without tags whose chip was removed. */
export function extractDraft(source) {
  const { title, advanceMinutes, melodyId, note, contactTags } = source;
  return {
    title,
    ...extractSchedule(source),
    advanceMinutes,
    melodyId,
    note,
    contactTags: listMentionedTags(note, contactTags),
  };
}

/** `savedReminder` is undefined for a draft that has never been saved. */
export function hasScheduleChanged(draft, savedReminder) {
  return !savedReminder || !dequal(extractSchedule(draft), extractSchedule(savedReminder));
}

export function hasDraftChanged(draft, initialDraft) {
  return !dequal(extractDraft(draft), extractDraft(initialDraft));
}
