import { searchContacts } from '../../../src/features/contacts/lib/searchContacts.js';

const CONTACTS = [
  { name: 'علی کریمی', phones: ['+98 912-000 1234'], emails: [] },
  { name: 'محمد‌رضا', phones: ['۰۲۱ ۰۰۰۰ ۵۶۷۸'], emails: [] },
  { name: 'Anna', phones: [], emails: ['berg@example.com'] },
];

test.each([
  ['Arabic letters', 'علي كريمي', 'علی کریمی'],
  ['words in another order', 'کریمی علی', 'علی کریمی'],
  ['a space for a ZWNJ', 'محمد رضا', 'محمد‌رضا'],
  ['nothing for a ZWNJ', 'محمدرضا', 'محمد‌رضا'],
  ['another letter case', 'aNNa', 'Anna'],
  ['the national form of a number', '۰۹۱۲۰۰۰', 'علی کریمی'],
  ['the international form of a number', '+9821', 'محمد‌رضا'],
  ['an address', 'berg@example.com', 'Anna'],
])('finds a contact by %s', (_, query, expectedName) => {
  expect(searchContacts(CONTACTS, query)).toMatchObject([{ name: expectedName }]);
});

test('a blank query keeps every contact', () => {
  expect(searchContacts(CONTACTS, ' ')).toEqual(CONTACTS);
});
