import { createDraft } from '../src/features/reminders/lib/draft.js';
import { findNextFullHour } from '../src/features/reminders/lib/startTimes.js';
import { readClock } from '../src/shared/lib/clock.js';
import { addJalaliMonths } from '../src/shared/lib/jalali.js';
import {
  buildLocalDateTime,
  convertJalaliFieldsToDateTime,
  findNextTimeOfDay,
  getDayNumber,
  getJalaliFields,
  MINUTES_PER_DAY,
} from '../src/shared/lib/localDateTime.js';
import { SAMPLE_CONTACTS } from './sampleContacts.js';

const MORNING = { hour: 9, minute: 0 };

function createSampleTag(displayName) {
  const { id, phones, emails } = SAMPLE_CONTACTS.find(({ name }) => name === displayName);
  return { id: `tag-${id}`, deviceContactId: id, displayName, phones, emails };
}

function listSamples(now) {
  const todayNumber = getDayNumber(now);
  const loanStartMonth = addJalaliMonths(getJalaliFields(now), -11);
  return [
    { title: 'قرص فشار', startAt: findNextFullHour(now), repeat: { kind: 'daily', interval: 1 } },
    { title: 'زنگ به مادربزرگ', startAt: findNextTimeOfDay(now, { hour: 19, minute: 30 }) },
    {
      title: 'کلاس سه‌تار',
      startAt: buildLocalDateTime(todayNumber + 1, { hour: 12, minute: 30 }),
      repeat: { kind: 'weekdaysWeekly', interval: 3, weekdays: [0, 4] },
      note: 'قبل از رفتن با @استاد راد هماهنگ کن و دفتر نت را از @سارا بگیر.',
      contactTags: ['استاد راد', 'سارا'].map(createSampleTag),
    },
    {
      title: 'باشگاه',
      startAt: buildLocalDateTime(todayNumber + 1, { hour: 18, minute: 0 }),
      repeat: { kind: 'weekdaysWeekly', interval: 1, weekdays: [1, 3] },
      isPaused: true,
    },
    {
      title: 'اجارهٔ خانه',
      startAt: buildLocalDateTime(todayNumber, MORNING),
      repeat: { kind: 'monthly', interval: 1, monthDay: 'last' },
    },
    {
      title: 'قسط وام مسکن',
      startAt: convertJalaliFieldsToDateTime({ ...loanStartMonth, day: 5, ...MORNING }),
      repeat: { kind: 'monthly', interval: 1 },
      occurrenceLimit: 36,
      advanceMinutes: [3 * MINUTES_PER_DAY],
    },
    {
      title: 'بیمهٔ ماشین',
      startAt: buildLocalDateTime(todayNumber + 52, MORNING),
      repeat: { kind: 'yearly', interval: 1 },
      melodyId: 'chime',
    },
  ];
}

export async function loadSampleReminders({ services, reminderStore, settingsStore }) {
  const { saveDraft, pauseReminder } = reminderStore.getState();
  for (const { isPaused, ...fields } of listSamples(readClock(services.clock).localDateTime)) {
    const { reminder } = await saveDraft(createDraft(fields, settingsStore.getState().settings));
    if (isPaused) await pauseReminder(reminder.id);
  }
}
