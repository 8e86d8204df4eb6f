/** Returns a Map from each key to its items. Hermes and Node 20 have no `Map.groupBy`. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function indexById(items) {
  return new Map(items.map((item) => [item.id, item]));
}

/** Returns the integers from `first` to `last`, inclusive. */
export function createRange(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** A sort comparator by code unit, which orders local date-times and instants by time. */
export function compareStrings(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function compareNumbers(first, second) {
  return first - second;
}

/** Returns a copy of `items` without `item` if it is present, and with it appended if not. */
export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
