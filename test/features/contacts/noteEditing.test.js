import {
  findEditEndIndex,
  insertContactChips,
  removeContactChips,
} from '../../../src/features/contacts/lib/noteEditing.js';
import { buildContactTag } from '../../support/builders.js';

const ALI = { id: 'ali', name: 'علی', phones: ['0912'], emails: [] };
const ALI_TAG = buildContactTag({ displayName: 'علی', deviceContactId: 'ali' });

function insertContacts({
  note = '',
  contactTags = [],
  contacts = [ALI],
  cursorIndex = note.length,
}) {
  return insertContactChips(
    { note, contactTags },
    { contacts, cursorIndex, generateId: () => 'new' },
  );
}

test('inserts a chip at the cursor, with one space on each side', () => {
  expect(insertContacts({ note: 'به زنگ بزن', cursorIndex: 2 }).note).toBe('به @علی زنگ بزن');
});

test('numbers a second contact with the same name', () => {
  expect(insertContacts({ contacts: [ALI, { ...ALI, id: 'other' }] }).note).toBe('@علی @علی ۲ ');
});

test('tagging a contact again refreshes its one tag', () => {
  expect(insertContacts({ note: '@علی', contactTags: [ALI_TAG] }).contactTags).toEqual([
    { ...ALI_TAG, phones: ['0912'] },
  ]);
});

test('a cursor inside a chip does not split it', () => {
  const contacts = [{ ...ALI, id: 'sara', name: 'سارا' }];

  expect(
    insertContacts({ note: '@علی', contactTags: [ALI_TAG], contacts, cursorIndex: 2 }).note,
  ).toBe('@علی @سارا ');
});

test('removing a tag removes each of its chips and leaves a longer name alone', () => {
  const longerTag = buildContactTag({ displayName: 'علی رضایی' });

  expect(
    removeContactChips(
      { note: 'با @علی و @علی رضایی و @علی', contactTags: [ALI_TAG, longerTag] },
      ALI_TAG,
    ),
  ).toEqual({
    note: 'با و @علی رضایی و ',
    contactTags: [longerTag],
  });
});

test.each([
  ['an append', 'ab', 'abb', 3],
  ['an insertion', 'a d', 'abc d', 3],
  ['a deletion', 'abc d', 'a d', 1],
  ['a replacement', 'a xx d', 'a y d', 3],
])('finds the end of %s', (_, previousNote, note, expectedIndex) => {
  expect(findEditEndIndex(previousNote, note)).toBe(expectedIndex);
});
