import { buildShareText } from '../../../src/features/reminders/lib/buildShareText.js';
import { getTranslator } from '../../../src/shared/i18n/i18n.js';
import { buildReminder, NOW } from '../../support/builders.js';

test('a counted repeat names its progress, skips and advance alerts', () => {
  const reminder = buildReminder({
    title: 'قسط',
    jalaliStartAt: '1405/05/05 09:00',
    repeat: { kind: 'monthly', interval: 1 },
    occurrenceLimit: 36,
    skippedOccurrences: ['2027-02-24T09:00'],
    advanceMinutes: [60, 4320],
  });

  expect(buildShareText(reminder, NOW, getTranslator('fa')).split('\n')).toEqual([
    'قسط',
    'شروع: دوشنبه ۵ مرداد ۱۴۰۵، ساعت ۰۹:۰۰',
    'تکرار: پنجم هر ماه، ۳۶ بار',
    'نوبت بعدی: دوشنبه ۵ بهمن ۱۴۰۵، ساعت ۰۹:۰۰، نوبت ۷ از ۳۶',
    'به‌جز: چهارشنبه ۵ اسفند ۱۴۰۵، ساعت ۰۹:۰۰',
    'یادآوری زودتر: ۱ ساعت قبل و ۳ روز قبل',
  ]);
});

test('the digit style applies to generated text only', () => {
  const reminder = buildReminder({ title: '۲ قرص', note: 'اتاق ۱۲' });

  expect(buildShareText(reminder, NOW, getTranslator('latin'))).toBe(
    '۲ قرص\nزمان: شنبه 19 دی 1405، ساعت 09:00\n\nاتاق ۱۲',
  );
});
