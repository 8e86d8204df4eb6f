import { isBlank, isolateUserText, parseTypedInteger } from '../../../src/shared/lib/text.js';

test.each(['۱۴', '١٤', '14', ' ۱4 ', '\u200F۱۴', '۰۱۴'])('parses "%s" as 14', (text) => {
  expect(parseTypedInteger(text)).toBe(14);
});

test.each(['', 'دو', '۱٫۵', '-3', '1e2'])('does not parse "%s" as an integer', (text) => {
  expect(parseTypedInteger(text)).toBeNull();
});

test('spaces and zero-width characters alone are blank', () => {
  expect(isBlank(' \u200C\u200B\uFEFF\u00A0\n')).toBe(true);
});

test.each([
  ['Persian text needs no marks', 'قرص ۲', 'قرص ۲'],
  ['Latin text reads left to right', 'Call Bob!', '\u200F\u2066Call Bob!\u2069'],
  [
    'Persian that starts in Latin reads right to left',
    'PDF را بفرست',
    '\u200F\u2067PDF را بفرست\u2069',
  ],
])('%s', (_, text, expected) => {
  expect(isolateUserText(text)).toBe(expected);
});
