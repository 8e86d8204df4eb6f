import { groupBy } from '../lib/collections.js';
import { IN_JSON_ARRAY, upsertRows } from './batchQueries.js';

function serializeContactTag(tag, reminderId) {
  return {
    id: tag.id,
    reminder_id: reminderId,
    device_contact_id: tag.deviceContactId,
    display_name: tag.displayName,
    phones: JSON.stringify(tag.phones),
    emails: JSON.stringify(tag.emails),
  };
}

function deserializeContactTag(row) {
  return {
    id: row.id,
    deviceContactId: row.device_contact_id,
    displayName: row.display_name,
    phones: JSON.parse(row.phones),
    emails: JSON.parse(row.emails),
  };
}

function serializeReminder(reminder) {
  return {
    id: reminder.id,
    title: reminder.title,
    mode: reminder.mode,
    start_at: reminder.startAt,
    timezone: reminder.timezone,
    enabled: Number(reminder.enabled),
    status: reminder.status,
    repeat_rule: reminder.repeat && JSON.stringify(reminder.repeat),
    end_date: reminder.endDate,
    occurrence_limit: reminder.occurrenceLimit,
    skipped_occurrences: JSON.stringify(reminder.skippedOccurrences),
    advance_minutes: JSON.stringify(reminder.advanceMinutes),
    melody_id: reminder.melodyId,
    note: reminder.note,
    snoozed_until: reminder.snoozedUntil,
    acknowledged_at: reminder.acknowledgedAt,
    next_fire_at: reminder.nextFireAt,
    created_at: reminder.createdAt,
    updated_at: reminder.updatedAt,
  };
}

function deserializeReminder(row, tagRows = []) {
  return {
    id: row.id,
    title: row.title,
    mode: row.mode,
    startAt: row.start_at,
    timezone: row.timezone,
    enabled: row.enabled === 1,
    status: row.status,
    repeat: row.repeat_rule && JSON.parse(row.repeat_rule),
    endDate: row.end_date,
    occurrenceLimit: row.occurrence_limit,
    skippedOccurrences: JSON.parse(row.skipped_occurrences),
    advanceMinutes: JSON.parse(row.advance_minutes),
    melodyId: row.melody_id,
    note: row.note,
    contactTags: tagRows.map(deserializeContactTag),
    snoozedUntil: row.snoozed_until,
    acknowledgedAt: row.acknowledged_at,
    nextFireAt: row.next_fire_at,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
  };
}

function joinContactTags(reminderRows, tagRows) {
  const tagRowsByReminderId = groupBy(tagRows, (row) => row.reminder_id);
  return reminderRows.map((row) => deserializeReminder(row, tagRowsByReminderId.get(row.id)));
}

/** Returns every reminder with its `contactTags`, in order of insertion. */
export async function selectAllReminders(connection) {
  return joinContactTags(
    await connection.getAllAsync('SELECT * FROM reminders ORDER BY rowid'),
    await connection.getAllAsync('SELECT * FROM contact_tags ORDER BY rowid'),
  );
}

export async function selectRemindersByIds(connection, reminderIds) {
  const parameters = [JSON.stringify(reminderIds)];
  return joinContactTags(
    await connection.getAllAsync(`SELECT * FROM reminders WHERE id ${IN_JSON_ARRAY}`, parameters),
    await connection.getAllAsync(
      `SELECT * FROM contact_tags WHERE reminder_id ${IN_JSON_ARRAY} ORDER BY rowid`,
      parameters,
    ),
  );
}

/** Writes each reminder whole, replacing its contact tags. Its alert rows stay. */
export async function upsertReminders(connection, reminders) {
  if (reminders.length === 0) return;
  await upsertRows(connection, 'reminders', reminders.map(serializeReminder));
  await connection.runAsync(`DELETE FROM contact_tags WHERE reminder_id ${IN_JSON_ARRAY}`, [
    JSON.stringify(reminders.map(({ id }) => id)),
  ]);
  const tagRows = reminders.flatMap(({ id, contactTags }) =>
    contactTags.map((tag) => serializeContactTag(tag, id)),
  );
  await upsertRows(connection, 'contact_tags', tagRows);
}

/** The foreign keys delete the reminder's contact tags and alert rows with it. */
export async function deleteReminderRow(connection, reminderId) {
  await connection.runAsync('DELETE FROM reminders WHERE id = ?', [reminderId]);
}
