// Unless a test passes `now`, the clock is Tuesday 1405/10/22 10:30.
import { parseInJalali } from './parserSupport.js';

test.each([
  ['۸ ساعت یه بار', 'hourly', 8],
  ['شب‌ها', 'daily', 1],
  ['روزانه', 'daily', 1],
  ['یه روز درمیون', 'daily', 2],
  ['هفته‌ای یه بار', 'weekly', 1],
  ['هر فصل', 'monthly', 3],
  ['سالی یک بار', 'yearly', 1],
])('reads an interval: %s', (text, kind, interval) => {
  expect(parseInJalali(text).repeat).toEqual({ kind, interval });
});

test.each([
  ['روزهای زوج', [0, 2, 4]],
  ['هر روز به‌جز جمعه', [0, 1, 2, 3, 4, 5]],
  ['هر پنجشنبه تا شنبه', [0, 5, 6]],
  ['هر هفته از شنبه تا دوشنبه', [0, 1, 2]],
  ['شنبه و دوشنبه ساعت ۵', [0, 2]],
  ['شب‌های جمعه', [5]],
  ['هر جمعه ساعت ۱ شب', [0]],
])('reads weekdays: %s', (text, weekdays) => {
  expect(parseInJalali(text).repeat).toEqual({ kind: 'weekdaysWeekly', interval: 1, weekdays });
});

test.each([
  ['شنبهٔ اول هر ماه', { interval: 1, ordinal: 1, weekday: 0 }],
  ['هر دو ماه آخرین جمعه', { interval: 2, ordinal: 'last', weekday: 6 }],
])('reads the nth weekday of a month: %s', (text, expected) => {
  expect(parseInJalali(text).repeat).toEqual({ kind: 'nthWeekdayMonthly', ...expected });
});

test.each([
  ['از شنبه هر روز', '1405/10/26 09:00'],
  ['از امروز هر ۳ روز', '1405/10/25 09:00'],
  ['از هفتهٔ بعد هر یکشنبه', '1405/10/27 09:00'],
  ['پنجم هر ماه از اسفند', '1405/12/05 09:00'],
  ['از ۱ تا ۱۵ بهمن هر روز', '1405/11/01 09:00'],
])('reads a start: %s', (text, expected) => {
  expect(parseInJalali(text).startAt).toBe(expected);
});

test.each([
  ['هر روز ساعت ۸ تا ۲۰ بهمن', '1405/11/20'],
  ['هر روز تا آخر سال', '1405/12/29'],
  ['هر شب تا جمعه', '1405/10/25'],
  ['از فردا هر روز به مدت ۷ روز', '1405/10/29'],
  ['از فردا هر روز به مدت یک ماه', '1405/11/22'],
])('reads an end date: %s', (text, endDate) => {
  expect(parseInJalali(text)).toMatchObject({ endDate, occurrenceLimit: null });
});

test.each([
  ['پنجم هر ماه ۳۶ بار', 36],
  ['هر ۸ ساعت به مدت ۷ روز', 21],
  ['هر ۵ ساعت به مدت یک روز', 5],
])('reads an occurrence limit: %s', (text, occurrenceLimit) => {
  expect(parseInJalali(text)).toMatchObject({ endDate: null, occurrenceLimit });
});

test('a counted day 31 becomes the last day, so that its count stays as typed', () => {
  expect(parseInJalali('سی‌ویکم هر ماه ۱۲ بار')).toMatchObject({
    startAt: '1405/10/30 09:00',
    repeat: { monthDay: 'last' },
    occurrenceLimit: 12,
  });
});
