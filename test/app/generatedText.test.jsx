import { screen } from '@testing-library/react-native';
import { readText } from '../support/queries.js';
import { visitEveryScreen } from '../support/visitEveryScreen.js';

function listTextsAndLabels() {
  const labels = screen
    .queryAllByLabelText(/./)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
  return [...screen.queryAllByText(/./, { includeHiddenElements: true }).map(readText), ...labels];
}

describe.each([
  ['fa', /[0-9]/, '123'],
  ['latin', /[۰-۹]/, '۱۲۳'],
])('in the digit style %s', (digitStyle, otherDigit, otherStyleSample) => {
  let texts;

  beforeAll(async () => {
    texts = [...new Set(await visitEveryScreen({ settings: { digitStyle } }, listTextsAndLabels))];
  });

  test("the other style appears only in the setting's own sample", () => {
    expect(texts.filter((text) => otherDigit.test(text))).toEqual([otherStyleSample]);
  });

  test('no text is an untranslated key, a placeholder or "undefined"', () => {
    expect(texts.filter((text) => /[a-z{]/i.test(text.replace('sara@example.com', '')))).toEqual(
      [],
    );
  });
});
