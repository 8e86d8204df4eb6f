import { validateDraft } from '../../../src/features/reminders/lib/validateDraft.js';
import { buildDraft, buildReminder, NOW, DAILY } from '../../support/builders.js';

const PAST = '1405/10/01 09:00';

test.each([
  ['a zero-width title', { title: ' \u200C ' }, { title: 'reminders.errors.titleBlank' }],
  ['a 101-character title', { title: 'ا'.repeat(101) }, { title: 'reminders.errors.titleTooLong' }],
  ['a 2,001-character note', { note: 'ا'.repeat(2001) }, { note: 'reminders.errors.noteTooLong' }],
  ['a one-off in the current minute', { startAt: NOW }, { startAt: 'reminders.errors.pastTime' }],
  [
    'a start after 1498',
    { jalaliStartAt: '1499/01/01 09:00' },
    { startAt: 'dates.errors.yearRange' },
  ],
  ['interval 0', { repeat: { ...DAILY, interval: 0 } }, { repeat: 'recurrence.errors.interval' }],
  [
    'interval 100',
    { repeat: { ...DAILY, interval: 100 } },
    { repeat: 'recurrence.errors.interval' },
  ],
  [
    'no weekday',
    { repeat: { kind: 'weekdaysWeekly', interval: 1, weekdays: [] } },
    { repeat: 'recurrence.errors.weekdays' },
  ],
  [
    'an end before the start',
    { repeat: DAILY, endDate: '1405/10/18' },
    { endDate: 'reminders.errors.endBeforeStart' },
  ],
  [
    'an end that has passed',
    { jalaliStartAt: PAST, repeat: DAILY, endDate: '1405/10/18' },
    { endDate: 'reminders.errors.noOccurrenceBeforeEnd' },
  ],
  [
    'a count that is used up',
    { jalaliStartAt: PAST, repeat: DAILY, occurrenceLimit: 18 },
    { occurrenceLimit: 'reminders.errors.allOccurrencesPast' },
  ],
  [
    'a count of 1,000',
    { repeat: DAILY, occurrenceLimit: 1000 },
    { occurrenceLimit: 'recurrence.errors.occurrenceLimit' },
  ],
  [
    'an advance alert of 4 minutes',
    { advanceMinutes: [4] },
    { advanceMinutes: 'reminders.errors.advanceRange' },
  ],
  [
    'an advance alert over 30 days',
    { advanceMinutes: [43201] },
    { advanceMinutes: 'reminders.errors.advanceRange' },
  ],
  [
    'four advance alerts',
    { advanceMinutes: [5, 10, 15, 20] },
    { advanceMinutes: 'reminders.errors.advanceCount' },
  ],
])('rejects %s', (_, fields, expectedErrors) => {
  expect(validateDraft(buildDraft(fields), { now: NOW })).toEqual(expectedErrors);
});

test.each([
  ['a title of 100 emoji', { title: '💊'.repeat(100) }],
  ['a 2,000-character note', { note: 'ا'.repeat(2000) }],
  ['a repeat that started in the past', { jalaliStartAt: PAST, repeat: DAILY }],
  ['an end on the start date', { repeat: DAILY, endDate: '1405/10/19' }],
  ['a leftover end on a one-off', { endDate: '1400/01/01' }],
  ['the advance limits', { advanceMinutes: [5, 43200] }],
])('accepts %s', (_, fields) => {
  expect(validateDraft(buildDraft(fields), { now: NOW })).toEqual({});
});

test('accepts a new title on a finished reminder', () => {
  const savedReminder = buildReminder({ jalaliStartAt: PAST });

  expect(validateDraft({ ...savedReminder, title: 'تازه' }, { now: NOW, savedReminder })).toEqual(
    {},
  );
});
