import { buildListItems } from '../../../src/features/reminders/lib/listItems.js';
import {
  buildSearchIndex,
  searchListItems,
} from '../../../src/features/reminders/lib/listSearch.js';
import { buildReminder, NOW, NOW_INSTANT } from '../../support/builders.js';

const reminders = [
  buildReminder({ id: 'loan', title: 'قسط وام', jalaliStartAt: '1405/10/20 00:00' }),
  buildReminder({
    id: 'pill',
    title: 'قرص',
    note: 'بعد از غذا',
    jalaliStartAt: '1405/10/19 00:00',
  }),
  buildReminder({ id: 'car', title: 'قسط ماشین', jalaliStartAt: '1405/10/18 23:59' }),
  buildReminder({ id: 'rent', title: 'اجاره', jalaliStartAt: '1405/10/01 09:00' }),
];
const now = { localDateTime: NOW, instant: NOW_INSTANT };
const items = buildListItems(reminders, { filter: 'all', isSearching: true, now });

function listMatchingKeys(query) {
  return searchListItems(buildSearchIndex(items), query).map(({ key }) => key);
}

test('an empty query keeps every item', () => {
  expect(searchListItems(buildSearchIndex(items), '')).toEqual(items);
});

test('matches stay in order under their own sections', () => {
  expect(listMatchingKeys('قسط')).toEqual([
    'section:today',
    'row:car',
    'section:later',
    'row:loan',
  ]);
});

test('the words of a query may be split between the title and the note', () => {
  expect(listMatchingKeys('غذا قرص')).toEqual(['section:tomorrow', 'row:pill']);
});

test('a finished reminder is found', () => {
  expect(listMatchingKeys('اجاره')).toEqual(['section:finished', 'row:rent']);
});

test('a query with no match leaves no section', () => {
  expect(listMatchingKeys('تولد')).toEqual([]);
});
