// One test for each row of the reading table in docs/quick-add.md, on Tuesday 1405/10/22 10:30.
import { parseInJalali } from './parserSupport.js';

test.each([
  ['فردا', '1405/10/23 07:45'],
  ['سه روز دیگه', '1405/10/25 07:45'],
])('a date with no time takes the default time: %s', (text, expected) => {
  expect(parseInJalali(text, { defaultHour: 7, defaultMinute: 45 }).startAt).toBe(expected);
});

test.each([
  ['فردا صبح', '1405/10/23 08:00'],
  ['فردا ظهر', '1405/10/23 12:00'],
  ['فردا بعدازظهر', '1405/10/23 15:00'],
  ['فردا عصر', '1405/10/23 17:00'],
  ['فردا غروب', '1405/10/23 18:00'],
  ['فردا شب', '1405/10/23 21:00'],
])('a day part alone has a fixed hour: %s', (text, expected) => {
  expect(parseInJalali(text).startAt).toBe(expected);
});

test.each([
  ['فردا ساعت ۱', '1405/10/23 13:00'],
  ['فردا ساعت ۶', '1405/10/23 18:00'],
])('a bare hour from 1 to 6 is in the afternoon: %s', (text, expected) => {
  expect(parseInJalali(text).startAt).toBe(expected);
});

test.each([
  ['فردا ساعت ۷', '1405/10/23 07:00'],
  ['ساعت ۱۱', '1405/10/22 11:00'],
  ['ساعت ۱۲', '1405/10/22 12:00'],
  ['ساعت ۸', '1405/10/22 20:00'],
  ['امروز ساعت ۸', '1405/10/22 20:00'],
  ['هر روز ساعت ۸', '1405/10/23 08:00'],
])(
  'a bare hour from 7 to 12 is as written, or this evening for a passed one-off: %s',
  (text, expected) => {
    expect(parseInJalali(text).startAt).toBe(expected);
  },
);

test.each([
  ['فردا ساعت ۰۵:۳۰', '1405/10/23 05:30'],
  ['ساعت ۰۸', '1405/10/23 08:00'],
  ['فردا ساعت ۱۳', '1405/10/23 13:00'],
])('a zero-padded hour, or one from 13, is literal: %s', (text, expected) => {
  expect(parseInJalali(text).startAt).toBe(expected);
});

test.each([
  ['ساعت ۱۲ شب', '1405/10/23 00:00'],
  ['امشب ساعت ۴', '1405/10/23 04:00'],
  ['فردا ساعت ۱ شب', '1405/10/24 01:00'],
])('12 or 1 to 4 at night is after the coming midnight: %s', (text, expected) => {
  expect(parseInJalali(text).startAt).toBe(expected);
});

test.each([
  ['۱۰:۳۱ صبح', '1405/10/22 10:31'],
  ['۱۰:۳۰ صبح', '1405/10/23 10:30'],
])('a time with no date is today if still ahead, else tomorrow: %s', (text, expected) => {
  expect(parseInJalali(text).startAt).toBe(expected);
});

test.each([
  ['چهارشنبه', '1405/10/23 09:00'],
  ['سه‌شنبه عصر', '1405/10/29 17:00'],
  ['چهارشنبهٔ هفتهٔ بعد', '1405/10/30 09:00'],
  ['شنبهٔ هفتهٔ بعد', '1405/10/26 09:00'],
])('a weekday is the next one after today, or the one in the named week: %s', (text, expected) => {
  expect(parseInJalali(text).startAt).toBe(expected);
});

test.each([
  ['شب جمعه', '1405/10/24 21:00'],
  ['جمعه شب', '1405/10/25 21:00'],
])('«شب» before a weekday is its eve: %s', (text, expected) => {
  expect(parseInJalali(text).startAt).toBe(expected);
});

test.each([
  ['۲۵ دی', '1405/10/25 09:00'],
  ['۲۰ دی', '1406/10/20 09:00'],
  ['سر برج', '1405/11/01 09:00'],
])('a day of a month is the next such date: %s', (text, expected) => {
  expect(parseInJalali(text).startAt).toBe(expected);
});

test.each([
  ['هر روز', '1405/10/23 09:00'],
  ['هر سه‌شنبه ساعت ۵', '1405/10/22 17:00'],
  ['هر دو هفته شنبه‌ها', '1405/10/26 09:00'],
  ['هر ۸ ساعت', '1405/10/22 18:30'],
])('a repeat starts at its first occurrence after now: %s', (text, expected) => {
  expect(parseInJalali(text).startAt).toBe(expected);
});

test.each([
  ['سی‌ویکم هر ماه', '1405/06/31 09:00'],
  ['هر سال ۳۰ اسفند', '1403/12/30 09:00'],
])('a clamped repeat starts on the latest past date with its day: %s', (text, expected) => {
  expect(parseInJalali(text).startAt).toBe(expected);
});
