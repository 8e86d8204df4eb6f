// The state of the quick sheet:
//   text         what the user typed
//   wheelStartAt the time that applies when the text gives none
//   reading      what the parser found in `text`, or null
//   overrideAt   a time picked after the reading, which wins until the text gives another
//   isParsing    false in quick edit, and once the user has dismissed a reading
import { dequal } from 'dequal/lite';
import { extractSchedule } from './draft.js';
import { parseReminderText } from './parser/parseReminderText.js';

export function createQuickForm({ title, startAt }, { isParsing }) {
  return { text: title, wheelStartAt: startAt, reading: null, overrideAt: null, isParsing };
}

/** `parserOptions` is the second argument of `parseReminderText`. */
export function applyText(form, text, parserOptions) {
  const parsed = form.isParsing ? parseReminderText(text, parserOptions) : null;
  const reading = parsed?.startAt ? parsed : null;
  // Compares at one clock reading, because «۱۰ دقیقه دیگه» gives another time each minute.
  const hasSameSchedule =
    form.overrideAt !== null &&
    reading !== null &&
    dequal(extractSchedule(reading), extractSchedule(parseReminderText(form.text, parserOptions)));
  return { ...form, text, reading, overrideAt: hasSameSchedule ? form.overrideAt : null };
}

export function applyStartAt(form, startAt) {
  return { ...form, wheelStartAt: startAt, overrideAt: form.reading ? startAt : null };
}

export function dismissReading(form) {
  return { ...form, reading: null, overrideAt: null, isParsing: false };
}

/** Returns `initialDraft` with what the form shows. */
export function buildQuickDraft({ text, wheelStartAt, reading, overrideAt }, initialDraft) {
  if (!reading) return { ...initialDraft, title: text, startAt: wheelStartAt };
  return { ...initialDraft, ...reading, startAt: overrideAt ?? reading.startAt };
}
