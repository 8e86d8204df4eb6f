import { foldText } from './text.js';

// Separators that people write inside phone numbers.
const NUMBER_SEPARATORS = /[-().]/g;

export function foldSearchText(text) {
  return foldText(text).replace(NUMBER_SEPARATORS, '');
}

/**
 * Returns `getSearchKey(item)`. Items must be immutable: each one's `listTexts(item)` is folded
 * once and cached.
 */
export function createSearchKeyGetter(listTexts) {
  const searchKeys = new WeakMap();
  return function getSearchKey(item) {
    let searchKey = searchKeys.get(item);
    if (searchKey === undefined) {
      searchKey = foldSearchText(listTexts(item).join('|'));
      searchKeys.set(item, searchKey);
    }
    return searchKey;
  };
}

/** Keeps the `items` whose search key holds every word of `query`. */
export function filterByQuery(items, query, getSearchKey) {
  // An empty query is one empty term. It matches everything, and fills the cache before typing.
  return query
    .trim()
    .split(/\s+/)
    .map(foldSearchText)
    .reduce((matches, term) => matches.filter((item) => getSearchKey(item).includes(term)), items);
}
