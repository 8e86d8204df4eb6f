// The state of the quick sheet:
//   text         what the user typed
//   wheelStartAt the time that applies when the text gives none
//   isDayPicked  whether the user chose `wheelStartAt`'s day, which a typed time then keeps
//   reading      what the parser found in `text`, or null
//   overrideAt   a time picked after the reading, which wins until the text gives another
//   isParsing    false in quick edit, and once the user has dismissed a reading
import { dequal } from 'dequal/lite';
import { getDayNumber } from '../../../shared/lib/localDateTime.js';
import { extractSchedule } from './draft.js';
import { parseReminderText } from './parser/parseReminderText.js';

export function createQuickForm({ title, startAt }, { isParsing, isDayPicked }) {
  return {
    text: title,
    wheelStartAt: startAt,
    isDayPicked,
    reading: null,
    overrideAt: null,
    isParsing,
  };
}

export function applyText(form, text, { now, settings: { defaultHour, defaultMinute } }) {
  const defaultDayNumber = form.isDayPicked ? getDayNumber(form.wheelStartAt) : undefined;
  const parserOptions = { now, defaultHour, defaultMinute, defaultDayNumber };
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
  return {
    ...form,
    wheelStartAt: startAt,
    isDayPicked: true,
    overrideAt: form.reading ? startAt : null,
  };
}

export function dismissReading(form) {
  return { ...form, reading: null, overrideAt: null, isParsing: false };
}

/** Returns `initialDraft` with what the form shows. */
export function buildQuickDraft({ text, wheelStartAt, reading, overrideAt }, initialDraft) {
  if (!reading) return { ...initialDraft, title: text, startAt: wheelStartAt };
  return { ...initialDraft, ...reading, startAt: overrideAt ?? reading.startAt };
}
