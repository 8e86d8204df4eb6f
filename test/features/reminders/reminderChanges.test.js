import { applyDraft } from '../../../src/features/reminders/lib/reminderChanges.js';
import { DEFAULT_SETTINGS } from '../../../src/shared/lib/settingsSchema.js';
import { buildContactTag, buildDraft, buildReminder, DAILY } from '../../support/builders.js';

const LATER = {
  instant: '2027-01-08T12:30:00.000Z',
  localDateTime: '2027-01-08T16:00',
  timeZone: 'Asia/Tehran',
};
const ALERT_STATE = {
  skippedOccurrences: ['2027-01-10T09:00'],
  snoozedUntil: '2027-01-08T13:00:00.000Z',
  acknowledgedAt: '2027-01-08T14:20',
};

function saveOver(savedReminder, draft) {
  return applyDraft(draft, { id: 'new', savedReminder, settings: DEFAULT_SETTINGS, now: LATER });
}

test.each([
  [{}, 'simple'],
  [{ repeat: DAILY }, 'advanced'],
  [{ note: 'یادداشت' }, 'advanced'],
  [{ melodyId: 'rain' }, 'advanced'],
  [{ advanceMinutes: [10] }, 'advanced'],
])('a draft with %j has the mode %s', (fields, expectedMode) => {
  expect(saveOver(undefined, buildDraft(fields)).mode).toBe(expectedMode);
});

test('a simple reminder with an earlier default melody stays simple', () => {
  const reminder = buildReminder({ mode: 'simple', melodyId: 'rain' });

  expect(saveOver(reminder, reminder).mode).toBe('simple');
});

test('a text change keeps the skips, the snooze and the acknowledgement', () => {
  const reminder = buildReminder({ repeat: DAILY, ...ALERT_STATE });

  expect(saveOver(reminder, { ...reminder, title: 'تازه' })).toMatchObject(ALERT_STATE);
});

test('a schedule change resets the skips, the snooze and the acknowledgement', () => {
  const reminder = buildReminder({ repeat: DAILY, ...ALERT_STATE });

  expect(saveOver(reminder, { ...reminder, startAt: '2027-01-09T10:00' })).toMatchObject({
    skippedOccurrences: [],
    snoozedUntil: null,
    acknowledgedAt: LATER.localDateTime,
  });
});

test("removing a chip's text removes its tag", () => {
  expect(
    saveOver(undefined, buildDraft({ note: 'با سارا', contactTags: [buildContactTag()] }))
      .contactTags,
  ).toEqual([]);
});

test('a NUL is dropped, and the text after it kept', () => {
  expect(saveOver(undefined, buildDraft({ note: 'قبل\0 و بعد' })).note).toBe('قبل و بعد');
});
