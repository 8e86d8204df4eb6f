import { array, assert, constantFrom, property } from 'fast-check';
import { strings } from '../../../src/shared/i18n/fa/index.js';
import { formatDateTime, formatDayOffset } from '../../../src/shared/i18n/formatters.js';
import { getTranslator } from '../../../src/shared/i18n/i18n.js';
import { NOW } from '../../support/builders.js';

function listTexts(node) {
  return typeof node === 'string' ? [node] : Object.values(node).flatMap(listTexts);
}

test.each([
  ['Arabic ي or ك', /[يك]/],
  ['a Latin or Arabic-Indic digit', /[0-9٠-٩]/],
  ['a middle dot, which reads as zero', /·/],
  ['bureaucratic wording', /می‌باشد|با موفقیت/],
  ['«می» followed by a space', /(^| )ن?می /],
])('no string holds %s', (_, pattern) => {
  expect(listTexts(strings).filter((text) => pattern.test(text))).toEqual([]);
});

test.each([
  ['fa', 'جمعه ۱۸ دی ۱۴۰۵، ساعت ۱۴:۲۰'],
  ['latin', 'جمعه 18 دی 1405، ساعت 14:20'],
])('formats a date in the digit style %s', (digitStyle, expected) => {
  expect(formatDateTime(NOW, getTranslator(digitStyle))).toBe(expected);
});

test.each([
  [-3, '۳ روز پیش'],
  [-1, 'دیروز'],
  [0, 'امروز'],
  [1, 'فردا'],
  [12, '۱۲ روز دیگر'],
])('formats a day offset of %i', (dayOffset, expected) => {
  expect(formatDayOffset(dayOffset, getTranslator('fa'))).toBe(expected);
});

test('interpolated user text stays as typed', () => {
  const fragment = constantFrom(
    '{{',
    '}}',
    '{{time}}',
    '{{count}}',
    '$t(common.save)',
    '$&',
    "<b>&'",
    '12',
    '۳',
    ' ',
  );

  assert(
    property(array(fragment), constantFrom('fa', 'latin'), (fragments, digitStyle) => {
      const text = fragments.join('');

      expect(getTranslator(digitStyle)('dates.dateTime', { date: text, time: 'X' })).toBe(
        `${text}، ساعت X`,
      );
    }),
  );
});
