import { compareStrings, groupBy } from '../../../shared/lib/collections.js';
import { buildLocalDateTime, getDayNumber } from '../../../shared/lib/localDateTime.js';
import { createSearchKeyGetter, filterByQuery } from '../../../shared/lib/search.js';
import { findNextAlertTime, findPendingSnooze } from './nextAlert.js';

export const FILTERS = ['all', 'active', 'paused', 'finished'];

// Sorts after every local date-time.
const NO_ALERT_TIME = '~';
const MIDNIGHT = { hour: 0, minute: 0 };

// A tagged name is part of its note's text.
const getSearchKey = createSearchKeyGetter(({ title, note }) => [title, note]);

export function searchReminders(reminders, query) {
  return filterByQuery(reminders, query, getSearchKey);
}

function getSectionName(alertTime, todayEnd, tomorrowEnd) {
  if (alertTime === NO_ALERT_TIME) return 'expired';
  if (alertTime < todayEnd) return 'today';
  return alertTime < tomorrowEnd ? 'tomorrow' : 'later';
}

function createRowItem(reminder, now) {
  return {
    type: 'row',
    key: `row:${reminder.id}`,
    reminder,
    alertTime: findNextAlertTime(reminder, now) ?? NO_ALERT_TIME,
    snoozeTime: findPendingSnooze(reminder, now),
  };
}

function createSectionItem(name) {
  return { type: 'section', key: `section:${name}`, name };
}

function buildDaySections(rows, now) {
  const todayNumber = getDayNumber(now.localDateTime);
  const todayEnd = buildLocalDateTime(todayNumber + 1, MIDNIGHT);
  const tomorrowEnd = buildLocalDateTime(todayNumber + 2, MIDNIGHT);
  rows.sort((first, second) => compareStrings(first.alertTime, second.alertTime));
  const rowsBySection = groupBy(rows, ({ alertTime }) =>
    getSectionName(alertTime, todayEnd, tomorrowEnd),
  );
  return [...rowsBySection].flatMap(([name, sectionRows]) => [
    createSectionItem(name),
    ...sectionRows,
  ]);
}

function sortLatestFirst(rows) {
  return rows.sort((first, second) =>
    compareStrings(second.reminder.startAt, first.reminder.startAt),
  );
}

function buildFinishedSection(rows) {
  return [createSectionItem('finished'), ...sortLatestFirst(rows)];
}

/** Returns the list's flat items, whose `type` is `section`, `row` or `finishedToggle`. */
export function buildListItems(reminders, { filter, isSearching, isFinishedExpanded, now }) {
  const rows = reminders
    .filter(({ status }) => filter === 'all' || status === filter)
    .map((reminder) => createRowItem(reminder, now));
  if (rows.length === 0) return [];
  if (filter === 'finished') return buildFinishedSection(rows);

  // A finished reminder that is snoozed will still ring, so it stays among the upcoming ones.
  const isFinished = ({ reminder, snoozeTime }) => reminder.status === 'finished' && !snoozeTime;
  const finishedRows = rows.filter(isFinished);
  const upcomingItems = buildDaySections(
    rows.filter((row) => !isFinished(row)),
    now,
  );
  if (finishedRows.length === 0) return upcomingItems;
  if (isSearching) return [...upcomingItems, ...buildFinishedSection(finishedRows)];
  return [
    ...upcomingItems,
    {
      type: 'finishedToggle',
      key: 'finishedToggle',
      total: finishedRows.length,
      isExpanded: isFinishedExpanded,
    },
    ...(isFinishedExpanded ? sortLatestFirst(finishedRows) : []),
  ];
}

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
