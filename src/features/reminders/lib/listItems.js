import { compareStrings, groupBy } from '../../../shared/lib/collections.js';
import { buildLocalDateTime, getDayNumber } from '../../../shared/lib/localDateTime.js';
import { findNextAlertTime, findPendingSnooze, getDisplayedOccurrence } from './nextAlert.js';

export const FILTERS = ['all', 'active', 'paused', 'finished'];

// Sorts after every local date-time.
const NO_ALERT_TIME = '~';
const MIDNIGHT = { hour: 0, minute: 0 };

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
  return rows
    .map((row) => ({ ...row, alertTime: getDisplayedOccurrence(row.reminder) }))
    .sort((first, second) => compareStrings(second.alertTime, first.alertTime));
}

/** A finished reminder that is snoozed will still ring, so it is listed as active. */
function getRowStatus({ reminder, snoozeTime }) {
  return snoozeTime ? 'active' : reminder.status;
}

function buildFinishedSection(rows) {
  return [createSectionItem('finished'), ...sortLatestFirst(rows)];
}

/** Returns the list's flat items, whose `type` is `section`, `row` or `finishedToggle`. */
export function buildListItems(reminders, { filter, isSearching, isFinishedExpanded, now }) {
  const rows = reminders
    .map((reminder) => createRowItem(reminder, now))
    .filter((row) => filter === 'all' || getRowStatus(row) === filter);
  if (rows.length === 0) return [];
  if (filter === 'finished') return buildFinishedSection(rows);

  const isFinished = (row) => getRowStatus(row) === 'finished';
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
      finishedCount: finishedRows.length,
      isExpanded: isFinishedExpanded,
    },
    ...(isFinishedExpanded ? sortLatestFirst(finishedRows) : []),
  ];
}
