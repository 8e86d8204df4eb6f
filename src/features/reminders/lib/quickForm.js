// The state of the quick sheet:
//   text               what the user typed
//   reading            the title and schedule found in `text`, or null
//   wheelStartAt       the start that applies when there is no reading
//   dayPick, timePick  the user's last choice of each, as `{ startAt, text }` at that moment
//   isParsing          false in quick edit, and once the user has dismissed a reading
// For the day and for the time separately, whichever the user gave last wins: a pick or the text.
import { dequal } from 'dequal/lite';
import {
  buildLocalDateTime,
  getDayNumber,
  getTimeOfDay,
} from '../../../shared/lib/localDateTime.js';
import { getDefaultTimeOfDay } from '../../../shared/lib/settingsSchema.js';
import { parseReminderText } from './parser/parseReminderText.js';
import { findNextFullHour } from './startTimes.js';

export function createQuickForm({ title, startAt }, { isParsing, isDayPicked }) {
  const dayPick = isDayPicked ? { startAt, text: title } : null;
  return { text: title, reading: null, wheelStartAt: startAt, dayPick, timePick: null, isParsing };
}

/** Parses `text`, with the picked day and time standing for whatever it does not name. */
function parseWithPicks(text, { dayPick, timePick }, { now, settings }) {
  const defaultDayNumber = dayPick ? getDayNumber(dayPick.startAt) : undefined;
  const parseWithTime = ({ hour, minute }) =>
    parseReminderText(text, { now, defaultHour: hour, defaultMinute: minute, defaultDayNumber });

  const reading = parseWithTime(
    timePick ? getTimeOfDay(timePick.startAt) : getDefaultTimeOfDay(settings),
  );
  // «امروز» with no time, typed after the default time, takes the next full hour.
  const hasPassed = reading.startAt !== null && reading.repeat === null && reading.startAt <= now;
  return hasPassed && !timePick ? parseWithTime(getTimeOfDay(findNextFullHour(now))) : reading;
}

/** `context` is `{ now, settings }`, where `now` is a local date-time. */
export function applyText(form, text, context) {
  const reading = form.isParsing ? parseWithPicks(text, form, context) : null;
  if (!reading?.startAt) return { ...form, text, reading: null };

  function resolvePart(pick, getPart) {
    const overriddenStartAt = pick && parseWithPicks(pick.text, form, context).startAt;
    const isOverridden =
      overriddenStartAt && dequal(getPart(overriddenStartAt), getPart(reading.startAt));
    return getPart(isOverridden ? pick.startAt : reading.startAt);
  }

  const startAt = buildLocalDateTime(
    resolvePart(form.dayPick, getDayNumber),
    resolvePart(form.timePick, getTimeOfDay),
  );
  return { ...form, text, reading: { ...reading, startAt } };
}

export function applyStartAt(form, startAt) {
  const { text, reading, wheelStartAt } = form;
  const isPicked = (getPart) =>
    reading !== null || !dequal(getPart(startAt), getPart(wheelStartAt));
  return {
    ...form,
    reading: reading && { ...reading, startAt },
    wheelStartAt: startAt,
    dayPick: isPicked(getDayNumber) ? { startAt, text } : form.dayPick,
    timePick: isPicked(getTimeOfDay) ? { startAt, text } : form.timePick,
  };
}

export function dismissReading(form) {
  return { ...form, reading: null, isParsing: false };
}

/** Returns `initialDraft` with what the form shows. */
export function buildQuickDraft({ text, reading, wheelStartAt }, initialDraft) {
  return { ...initialDraft, title: text, startAt: wheelStartAt, ...reading };
}
