// Unless a test passes `now`, the clock is Tuesday 1405/10/22 10:30.
import { parseInJalali } from './parserSupport.js';

// A Saturday, and the last day of a common year.
const YEAR_END = '1405/12/29 23:50';

test.each([
  ['ده دقیقه به هشت شب', '1405/10/22 19:50'],
  ['ساعت یک ربع به یک', '1405/10/22 12:45'],
  ['ساعت ۵ ربع کم', '1405/10/22 16:45'],
  ['ساعت هشت و چهل و پنج', '1405/10/22 20:45'],
  ['فردا هشت و نیم', '1405/10/23 08:30'],
  ['ده امشب', '1405/10/22 22:00'],
  ['امشب نیمه‌شب', '1405/10/23 00:00'],
])('reads a spoken clock time: %s', (text, expected) => {
  expect(parseInJalali(text).startAt).toBe(expected);
});

test.each([
  ['فردا ساعت ۷ تا ۹ شب', '1405/10/23 19:00'],
  ['فردا از ساعت ۹ تا ۲ بعدازظهر', '1405/10/23 09:00'],
])('reads the start of a time range: %s', (text, expected) => {
  expect(parseInJalali(text).startAt).toBe(expected);
});

test.each([
  ['یک ساعت و ربع دیگه', '1405/10/22 11:45'],
  ['۱٫۵ ساعت دیگه', '1405/10/22 12:00'],
  ['دو روز و سه ساعت دیگه', '1405/10/24 13:30'],
  ['دو هفته و سه روز دیگه', '1405/11/09 09:00'],
  ['یک ماه و نیم دیگه', '1405/12/07 09:00'],
])('reads a compound offset: %s', (text, expected) => {
  expect(parseInJalali(text).startAt).toBe(expected);
});

test.each([
  ['آخر ماه', '1405/10/30 09:00'],
  ['پنجم ماه بعد', '1405/11/05 09:00'],
  ['۲۵ام', '1405/10/25 09:00'],
  ['آخرین جمعهٔ ماه', '1405/10/25 09:00'],
  ['پنجشنبه آخر سال', '1405/12/27 09:00'],
  ['۲۵/۱۱/۱۴۰۵', '1405/11/25 09:00'],
])('reads a day within a month: %s', (text, expected) => {
  expect(parseInJalali(text).startAt).toBe(expected);
});

test.each([
  ['۹ مارس', '1405/12/18 09:00'],
  ['اول ژانویه', '1406/10/11 09:00'],
  ['2027-03-09', '1405/12/18 09:00'],
])('converts a Gregorian date: %s', (text, expected) => {
  expect(parseInJalali(text).startAt).toBe(expected);
});

test.each([
  ['یه ربع دیگه', '1406/01/01 00:05'],
  ['فردا', '1406/01/01 09:00'],
  ['ساعت ۸', '1406/01/01 08:00'],
  ['سر برج', '1406/01/01 09:00'],
  ['ماه بعد', '1406/01/29 09:00'],
  ['دوشنبه هفته بعد', '1406/01/09 09:00'],
  ['۲۹ اسفند', '1406/12/29 09:00'],
  ['۳۰ اسفند', '1408/12/30 09:00'],
])('crosses the end of the year: %s', (text, expected) => {
  expect(parseInJalali(text, { now: YEAR_END }).startAt).toBe(expected);
});

test('does not read «امشب شب جمعه» on a Friday as yesterday', () => {
  expect(parseInJalali('امشب شب جمعه', { now: '1405/10/25 10:30' }).startAt).toBeNull();
});
