import { foldText } from './text.js';

// Separators that people write inside phone numbers.
const NUMBER_SEPARATORS = /[-().]/g;

function foldSearchText(text) {
  return foldText(text).replace(NUMBER_SEPARATORS, '');
}

/**
 * Returns `searchItems(items, query)`, which keeps the items whose texts hold every word of the
 * query. Items must be immutable: each one's `listTexts(item)` is folded once and cached.
 */
export function createSearch(listTexts) {
  const searchKeys = new WeakMap();

  function getSearchKey(item) {
    let searchKey = searchKeys.get(item);
    if (searchKey === undefined) {
      searchKey = foldSearchText(listTexts(item).join('|'));
      searchKeys.set(item, searchKey);
    }
    return searchKey;
  }

  return function searchItems(items, query) {
    // An empty query is one empty term. It matches everything, and fills the cache before typing.
    return query
      .trim()
      .split(/\s+/)
      .map(foldSearchText)
      .reduce(
        (matches, term) => matches.filter((item) => getSearchKey(item).includes(term)),
        items,
      );
  };
}
