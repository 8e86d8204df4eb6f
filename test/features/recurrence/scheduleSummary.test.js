import { describeSchedule } from '../../../src/features/recurrence/lib/scheduleSummary.js';
import { getTranslator } from '../../../src/shared/i18n/i18n.js';
import { buildReminder } from '../../support/builders.js';

// A Tuesday.
const jalaliStartAt = '1405/08/05 09:00';

const summarizeSchedule = (fields) =>
  describeSchedule(buildReminder({ jalaliStartAt, ...fields }), getTranslator('fa'));

describe.each([
  [{ kind: 'hourly' }, 'هر ساعت', 'هر ۳ ساعت یک بار'],
  [{ kind: 'daily' }, 'هر روز', 'هر ۳ روز یک بار'],
  [{ kind: 'weekly' }, 'هر سه‌شنبه', 'هر ۳ هفته یک بار، سه‌شنبه‌ها'],
  [
    { kind: 'weekdaysWeekly', weekdays: [0, 4] },
    'هر شنبه و چهارشنبه',
    'هر ۳ هفته، شنبه و چهارشنبه',
  ],
  [
    { kind: 'weekdaysWeekly', weekdays: [0, 2, 4] },
    'هر شنبه، دوشنبه و چهارشنبه',
    'هر ۳ هفته، شنبه، دوشنبه و چهارشنبه',
  ],
  [
    { kind: 'weekdaysWeekly', weekdays: [0, 1, 2, 3, 4] },
    'هر هفته، شنبه تا چهارشنبه',
    'هر ۳ هفته، شنبه تا چهارشنبه',
  ],
  [{ kind: 'weekdaysWeekly', weekdays: [0, 1, 2, 3, 4, 5, 6] }, 'هر روز', 'هر ۳ هفته، همهٔ روزها'],
  [{ kind: 'monthly' }, 'پنجم هر ماه', 'هر ۳ ماه یک بار، پنجم ماه'],
  [{ kind: 'monthly', monthDay: 'last' }, 'آخرین روز هر ماه', 'هر ۳ ماه یک بار، آخرین روز ماه'],
  [
    { kind: 'nthWeekdayMonthly', ordinal: 2, weekday: 3 },
    'دومین سه‌شنبهٔ هر ماه',
    'هر ۳ ماه یک بار، دومین سه‌شنبهٔ ماه',
  ],
  [{ kind: 'yearly' }, 'هر سال، ۵ آبان', 'هر ۳ سال یک بار، ۵ آبان'],
])('%j', (rule, expectedForOne, expectedForThree) => {
  test('with interval 1', () => {
    expect(summarizeSchedule({ repeat: { ...rule, interval: 1 } })).toBe(expectedForOne);
  });

  test('with interval 3', () => {
    expect(summarizeSchedule({ repeat: { ...rule, interval: 3 } })).toBe(expectedForThree);
  });
});

test.each([
  [{ endDate: '1405/11/30' }, 'هر روز، تا ۳۰ بهمن ۱۴۰۵'],
  [{ occurrenceLimit: 36 }, 'هر روز، ۳۶ بار'],
])('appends the end %j', (end, expected) => {
  expect(summarizeSchedule({ repeat: { kind: 'daily', interval: 1 }, ...end })).toBe(expected);
});
