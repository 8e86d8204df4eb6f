import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseReminderText } from '../../../../src/features/reminders/lib/parser/parseReminderText.js';
import { parseJalaliDateTime, serializeJalaliDateTime } from '../../../support/builders.js';

export const EMPTY_SCHEDULE = { startAt: null, repeat: null, endDate: null, occurrenceLimit: null };
export const FIXTURE_NAMES = ['core', 'round-1', 'round-2', 'round-3'];

// A Tuesday.
const MIDWEEK_NOW = '1405/10/22 10:30';

/** Parses `text` with Jalali `1405/10/22 10:30` as the form of both `now` and `startAt`. */
export function parseInJalali(text, { now = MIDWEEK_NOW, ...options } = {}) {
  const result = parseReminderText(text, {
    now: parseJalaliDateTime(now),
    defaultHour: 9,
    defaultMinute: 0,
    ...options,
  });
  return { ...result, startAt: result.startAt && serializeJalaliDateTime(result.startAt) };
}

/** A fixture's first line holds the parser's options. Each other line is a case without its nulls. */
export function loadFixtureCases(name) {
  const content = readFileSync(path.join(__dirname, 'fixtures', `${name}.jsonl`), 'utf8');
  const [options, ...cases] = content
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  return cases.map(({ text, ...fields }) => ({
    text,
    options,
    expected: { ...EMPTY_SCHEDULE, ...fields },
  }));
}
