import { MAX_PARSED_TEXT_LENGTH } from '../../../../src/features/reminders/lib/parser/parseReminderText.js';
import { EMPTY_SCHEDULE, parseInJalali } from './parserSupport.js';

test.each([
  'دو ساعت مطالعه',
  'خرید ساعت ۲ میلیونی',
  'رزرو هتل ۳ شب',
  'قرص ۳ بار در روز',
  '۲ تیر آهن',
])('does not read a quantity or a duration: %s', (text) => {
  expect(parseInJalali(text)).toEqual({ title: text, ...EMPTY_SCHEDULE });
});

test.each([
  'خیابان بیست و دو بهمن',
  'بیمارستان ۱۵ خرداد',
  'نماز جمعه',
  'رادیو فردا',
  'کرم شب',
  'شب یلدا',
  'گزارش هفتگی',
  'کتاب سه‌شنبه‌ها با موری',
  'خرید «فردا»',
])('does not read a name: %s', (text) => {
  expect(parseInJalali(text)).toEqual({ title: text, ...EMPTY_SCHEDULE });
});

test.each(['عصرانه', 'ماهی دودی', 'رایت سی دی', 'فروش سهام', 'اول به من زنگ بزن'])(
  'does not read a word that resembles a compound: %s',
  (text) => {
    expect(parseInJalali(text)).toEqual({ title: text, ...EMPTY_SCHEDULE });
  },
);

test.each([
  'سی و یکم بهمن',
  'قسط ۳۱ بهمن ساعت ۱۰',
  '۳۰ اسفند ۱۴۰۵',
  '۳۰ فوریه',
  'ساعت ۲۵',
  'جمعه ۲۶ دی',
])('does not read an impossible date or time: %s', (text) => {
  expect(parseInJalali(text)).toEqual({ title: text, ...EMPTY_SCHEDULE });
});

test.each([
  'جلسه فردا رو کنسل کن',
  'گزارش شنبه گذشته',
  'تا فردا ساعت ۵ گزارش',
  'دیروز ساعت ۵ جلسه',
  'فاکتور ۱۴۰۳/۰۵/۱۲',
  'نیم ساعت بعد از غذا قرص',
  'دو روز قبل از ۲۵ بهمن کادو',
])('does not read a time that the title refers to: %s', (text) => {
  expect(parseInJalali(text)).toEqual({ title: text, ...EMPTY_SCHEDULE });
});

test.each([
  'هر نیم ساعت آب',
  'سی‌ام هر ماه ساعت ۱۲ شب',
  'هر ۱۰۰ روز سرویس',
  'هر روز ساعت ۸ صبح و ۸ شب قرص',
  'شنبه یا یکشنبه خرید',
  'آخر هفتهٔ بعد سفر',
  'آخرین چهارشنبه هر سال',
  'هر ۲ ساعت از ۸ صبح تا ۸ شب آب',
])('does not read what no schedule can represent: %s', (text) => {
  expect(parseInJalali(text)).toEqual({ title: text, ...EMPTY_SCHEDULE });
});

test.each([
  ['لطفاً بهم یادآوری کن که فردا برم بانک', 'برم بانک'],
  ['یادم بنداز نون بخرم فردا', 'نون بخرم'],
  ['یادآوری: فردا قسط', 'قسط'],
])('drops a request: %s', (text, expected) => {
  expect(parseInJalali(text).title).toBe(expected);
});

test.each([
  ['فردا، ساعت ۵: دکتر', 'دکتر'],
  ['جلسه (فردا ساعت ۱۰)', 'جلسه'],
  ['وقت دکتر برای فردا', 'وقت دکتر'],
])('drops what attaches the phrase to the title: %s', (text, expected) => {
  expect(parseInJalali(text).title).toBe(expected);
});

test.each([
  ['به مامان فردا زنگ بزن', 'به مامان زنگ بزن'],
  ['ساعت ۸ شبکه سه', 'شبکه سه'],
  ['ساعت ۵ بسته رو بگیر', 'بسته رو بگیر'],
  ['کلاس پنجم ساعت ۵', 'کلاس پنجم'],
  ['فردا خرید بلیط برای جمعه', 'خرید بلیط برای جمعه'],
  ['هر شب آماده کردن ناهار فردا', 'آماده کردن ناهار فردا'],
  ['هر روز ۳ بار مسواک', '۳ بار مسواک'],
  ['هر روز ورزش به مدت ۳۰ دقیقه', 'ورزش به مدت ۳۰ دقیقه'],
])('keeps the words that are not the schedule: %s', (text, expected) => {
  expect(parseInJalali(text).title).toBe(expected);
});

test('returns an empty title for a date phrase alone', () => {
  expect(parseInJalali('فردا ساعت ۵')).toMatchObject({ title: '', startAt: '1405/10/23 17:00' });
});

test('only trims a text with no reading', () => {
  expect(parseInJalali('  یادم بنداز نون بخرم ').title).toBe('یادم بنداز نون بخرم');
});

test('parses a text of the maximum length', () => {
  expect(parseInJalali('فردا '.padEnd(MAX_PARSED_TEXT_LENGTH, 'ب')).startAt).not.toBeNull();
});

test('does not parse a text over the maximum length', () => {
  const text = 'فردا '.padEnd(MAX_PARSED_TEXT_LENGTH + 1, 'ب');

  expect(parseInJalali(text)).toEqual({ title: text, ...EMPTY_SCHEDULE });
});
