import { compareStrings, groupBy } from '../../../shared/lib/collections.js';
import { getDayNumber } from '../../../shared/lib/localDateTime.js';
import { createSearch } from '../../../shared/lib/search.js';
import { findNextAlertTime, findPendingSnooze } from './nextAlert.js';

export const FILTERS = ['all', 'active', 'paused', 'finished'];

// Sorts after every local date-time.
const NO_ALERT_TIME = '~';

// A tagged name is part of its note's text.
export const searchReminders = createSearch(({ title, note }) => [title, note]);

function getSectionName(alertTime, todayNumber) {
  if (alertTime === NO_ALERT_TIME) return 'expired';
  const dayOffset = getDayNumber(alertTime) - todayNumber;
  if (dayOffset <= 0) return 'today';
  return dayOffset === 1 ? 'tomorrow' : 'later';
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
  rows.sort((first, second) => compareStrings(first.alertTime, second.alertTime));
  const rowsBySection = groupBy(rows, ({ alertTime }) => getSectionName(alertTime, todayNumber));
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
