import { splitNote } from '../../../src/features/contacts/lib/noteChips.js';
import { splitLineIntoItems } from '../../../src/features/contacts/lib/noteLayout.js';
import { buildContactTag } from '../../support/builders.js';

const TAGS = ['علی', 'علی رضایی', 'sara', 'A.(B)*'].map((displayName) =>
  buildContactTag({ displayName }),
);

test.each([
  ['the longest name', '@علی و @علی رضایی', ['علی', 'علی رضایی']],
  ['a name before punctuation', 'به @علی، زنگ بزن', ['علی']],
  ['a name with pattern characters', '@A.(B)* x', ['A.(B)*']],
  ['no chip inside an email address', 'me@sara.example', []],
  ['no chip at the start of a longer word', '@علیرضا', []],
  ['no chip for an untagged name', '@رضا @', []],
])('finds %s', (_, note, expectedNames) => {
  expect(splitNote(note, TAGS).flatMap(({ tag }) => tag?.displayName ?? [])).toEqual(expectedNames);
});

test('the segments join to the note', () => {
  const note = '@@علی\n@علی رضایی@sara x@y ';

  expect(
    splitNote(note, TAGS)
      .map(({ text }) => text)
      .join(''),
  ).toBe(note);
});

test('a line wraps by word, with consecutive Latin words kept in order', () => {
  expect(
    splitLineIntoItems('با @علی در Google Meet حرف بزن', TAGS).map(({ text }) => text),
  ).toEqual(['با', '@علی', 'در', 'Google Meet', 'حرف', 'بزن']);
});
