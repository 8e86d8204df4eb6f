import { createSearchKeyGetter, filterByQuery } from '../../../shared/lib/search.js';

// A tagged name is part of its note's text.
const getSearchKey = createSearchKeyGetter(({ title, note }) => [title, note]);

/** Indexes the sorted `items` of `buildListItems` by section, so that a keystroke only filters. */
export function buildSearchIndex(items) {
  const sections = [];
  for (const item of items) {
    if (item.type === 'row') {
      sections.at(-1).entries.push({ row: item, searchKey: getSearchKey(item.reminder) });
    } else {
      sections.push({ header: item, entries: [] });
    }
  }
  return sections;
}

/** Returns the rows of `searchIndex` that match `query`, each under its section's header. */
export function searchListItems(searchIndex, query) {
  let items = [];
  for (const { header, entries } of searchIndex) {
    const rows = filterByQuery(entries, query, ({ searchKey }) => searchKey).map(({ row }) => row);
    if (rows.length > 0) items = items.concat(header, rows);
  }
  return items;
}
