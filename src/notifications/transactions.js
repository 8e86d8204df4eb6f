// The database transactions of a reconcile and of a notification response.
import { deriveScheduleStatus } from '../features/recurrence/lib/scheduleStatus.js';
import {
  deleteAlertRows,
  selectAlertRow,
  selectAllAlertRows,
  upsertAlertRows,
} from '../shared/database/alertRepository.js';
import {
  selectAllReminders,
  selectRemindersByIds,
  upsertReminders,
} from '../shared/database/reminderRepository.js';
import { selectSettings } from '../shared/database/settingsRepository.js';
import { readClock } from '../shared/lib/clock.js';
import { indexById } from '../shared/lib/collections.js';
import { applyResponse } from './lib/acknowledgement.js';
import { createAlertRow } from './lib/alertRows.js';

function deriveFields(reminder, now) {
  return { ...deriveScheduleStatus(reminder, now.localDateTime), timezone: now.timeZone };
}

function hasStaleFields(reminder, now) {
  return Object.entries(deriveFields(reminder, now)).some(
    ([field, value]) => reminder[field] !== value,
  );
}

export function readAlertState(database, clock) {
  return database.runTransaction(async (connection) => ({
    reminders: await selectAllReminders(connection),
    alertRows: await selectAllAlertRows(connection),
    settings: await selectSettings(connection),
    now: readClock(clock),
  }));
}

/** Stores the current `status`, `enabled`, `nextFireAt` and `timezone`. Resolves to changed ids. */
export async function refreshDerivedFields(database, { reminders, now, clock }) {
  const staleIds = reminders
    .filter((reminder) => hasStaleFields(reminder, now))
    .map(({ id }) => id);
  if (staleIds.length === 0) return staleIds;
  await database.runTransaction(async (connection) => {
    // An edit may have been committed since `reminders` and `now` were read.
    const staleReminders = await selectRemindersByIds(connection, staleIds);
    const commitTime = readClock(clock);
    await upsertReminders(
      connection,
      staleReminders.map((reminder) => ({ ...reminder, ...deriveFields(reminder, commitTime) })),
    );
  });
  return staleIds;
}

/** Writes a result of `diffAlertRows`. */
export async function recordAlertRows(database, { changedRows, obsoleteIds }) {
  if (changedRows.length === 0 && obsoleteIds.length === 0) return;
  await database.runTransaction(async (connection) => {
    // The row of a reminder that was deleted since the rows were read would violate a foreign key.
    const reminderIds = changedRows.map(({ reminderId }) => reminderId);
    const remindersById = indexById(await selectRemindersByIds(connection, reminderIds));
    await deleteAlertRows(connection, obsoleteIds);
    await upsertAlertRows(
      connection,
      changedRows.filter(({ reminderId }) => remindersById.has(reminderId)),
    );
  });
}

/**
 * Writes the effect of `response` together with its alert's `answeredAt`, so that a replay does
 * nothing. Resolves to `applied`, `replayed` or `reminderMissing`.
 */
export function recordResponse(database, { response, clock }) {
  return database.runTransaction(async (connection) => {
    const [reminder] = await selectRemindersByIds(connection, [response.reminderId]);
    if (!reminder) return 'reminderMissing';
    // A notification can stay in the tray after its row is pruned.
    const alertRow =
      (await selectAlertRow(connection, response.notificationId)) ?? createAlertRow(response);
    if (alertRow.answeredAt !== null) return 'replayed';
    const now = readClock(clock);
    const { action } = response;
    await upsertReminders(connection, [applyResponse(reminder, { action, alertRow, now })]);
    await upsertAlertRows(connection, [{ ...alertRow, answeredAt: now.instant }]);
    return 'applied';
  });
}
