// Seeded reminders and contacts for the count tests and the benchmarks.
import { deriveScheduleStatus } from '../../src/features/recurrence/lib/scheduleStatus.js';
import { convertToPersianDigits } from '../../src/shared/lib/digits.js';
import { serializeJalaliDate } from '../../src/shared/lib/jalali.js';
import {
  addLocalMinutes,
  getJalaliFields,
  MINUTES_PER_DAY,
} from '../../src/shared/lib/localDateTime.js';
import { createRandom } from '../notifications/simulation/createRandom.js';
import { buildContactTag, buildReminder, NOW } from '../support/builders.js';

export const SEED = 1405;

const MINUTES_PER_YEAR = 365 * MINUTES_PER_DAY;
const TITLES = ['قرص فشار', 'اجارهٔ خانه', 'قسط وام', 'تولد', 'کلاس زبان', 'تمدید VPN', 'آب گل‌ها'];
const NOTES = ['', '', 'بعد از غذا', 'رسید را نگه دار و شمارهٔ پیگیری ۴۸۲۷۱ را برای دفتر بفرست'];
const FIRST_NAMES = ['علی', 'سارا', 'محمدرضا', 'آرش', 'پرستو', 'نيلوفر', 'كامران', 'Anna'];
const LAST_NAMES = ['کریمی', 'احمدی', 'حسین‌زاده', 'رضائی', 'تهرانی', 'موسوی', 'Berg'];
const ADVANCE_CHOICES = [[], [], [], [], [30], [10, MINUTES_PER_DAY]];
const RULES = [
  { kind: 'hourly', interval: 8 },
  { kind: 'daily', interval: 1 },
  { kind: 'weekly', interval: 2 },
  { kind: 'weekdaysWeekly', interval: 1, weekdays: [0, 2, 4] },
  { kind: 'monthly', interval: 1 },
  { kind: 'monthly', interval: 3, monthDay: 'last' },
  { kind: 'nthWeekdayMonthly', interval: 1, ordinal: 2, weekday: 5 },
  { kind: 'yearly', interval: 1 },
];

function drawSchedule({ drawBoolean, drawInteger, drawItem }) {
  const drawDateTime = (minYears, maxYears) =>
    addLocalMinutes(NOW, drawInteger(minYears * MINUTES_PER_YEAR, maxYears * MINUTES_PER_YEAR));
  if (drawBoolean(0.4)) return { startAt: drawDateTime(-1, 1) };
  const endKind = drawItem(['never', 'never', 'date', 'count']);
  return {
    startAt: drawDateTime(-3, 0),
    repeat: drawItem(RULES),
    endDate: endKind === 'date' ? serializeJalaliDate(getJalaliFields(drawDateTime(0, 2))) : null,
    occurrenceLimit: endKind === 'count' ? drawInteger(2, 36) : null,
  };
}

function drawContact({ drawBoolean, drawInteger, drawItem }, index) {
  function drawPhone() {
    const phone = `${drawItem(['0912', '+98 935', '021'])} ${drawInteger(100, 999)}-${drawInteger(1000, 9999)}`;
    return drawBoolean(0.1) ? convertToPersianDigits(phone) : phone;
  }
  return {
    id: `contact-${index}`,
    name: `${drawItem(FIRST_NAMES)} ${drawItem(LAST_NAMES)}`,
    phones: Array.from({ length: drawInteger(1, 2) }, drawPhone),
    emails: drawBoolean(0.3) ? [`user${index}@example.com`] : [],
  };
}

function drawNoteFields(random, index) {
  if (random.drawBoolean(0.9)) return { note: random.drawItem(NOTES) };
  const { name, phones, emails } = drawContact(random, index);
  return {
    note: `با @${name} هماهنگ کن`,
    contactTags: [buildContactTag({ id: `tag-${index}`, displayName: name, phones, emails })],
  };
}

function drawReminder(random, index) {
  const reminder = buildReminder({
    id: `reminder-${index}`,
    title: convertToPersianDigits(`${random.drawItem(TITLES)} ${index}`),
    advanceMinutes: random.drawItem(ADVANCE_CHOICES),
    ...drawSchedule(random),
    ...drawNoteFields(random, index),
  });
  if (random.drawBoolean(0.9)) return reminder;
  return { ...reminder, ...deriveScheduleStatus({ ...reminder, status: 'paused' }, NOW) };
}

/** Returns one-offs and repeats of every kind, as stored at `NOW`: active, paused and finished. */
export function generateReminders(reminderCount) {
  const random = createRandom(SEED);
  return Array.from({ length: reminderCount }, (_, index) => drawReminder(random, index));
}

export function generateContacts(contactCount) {
  const random = createRandom(SEED);
  return Array.from({ length: contactCount }, (_, index) => drawContact(random, index));
}
