import { useMemo } from 'react';
import { useNow } from '../../../shared/hooks/useNow.js';
import { buildListItems } from '../lib/listItems.js';
import { buildSearchIndex, searchListItems } from '../lib/listSearch.js';

/** Sorts and indexes only when the reminders, the filter or the minute change, not on a keystroke. */
export function useListItems(reminders, { query, filter, isFinishedExpanded }) {
  const now = useNow();
  const isSearching = query !== null;
  const items = useMemo(
    () => buildListItems(reminders, { filter, isSearching, isFinishedExpanded, now }),
    [reminders, filter, isSearching, isFinishedExpanded, now],
  );
  const searchIndex = useMemo(() => isSearching && buildSearchIndex(items), [items, isSearching]);
  return useMemo(
    () => (searchIndex ? searchListItems(searchIndex, query) : items),
    [items, searchIndex, query],
  );
}
