import { IN_JSON_ARRAY, upsertRows } from './batchQueries.js';

function serializeAlertRow(alertRow) {
  return {
    notification_id: alertRow.notificationId,
    reminder_id: alertRow.reminderId,
    kind: alertRow.kind,
    fire_at: alertRow.fireAt,
    occurrence: alertRow.occurrence,
    local_fire_at: alertRow.localFireAt,
    answered_at: alertRow.answeredAt,
  };
}

function deserializeAlertRow(row) {
  return {
    notificationId: row.notification_id,
    reminderId: row.reminder_id,
    kind: row.kind,
    fireAt: row.fire_at,
    occurrence: row.occurrence,
    localFireAt: row.local_fire_at,
    answeredAt: row.answered_at,
  };
}

export async function selectAllAlertRows(connection) {
  const rows = await connection.getAllAsync('SELECT * FROM scheduled_alerts');
  return rows.map(deserializeAlertRow);
}

/** Resolves to null if `notificationId` has no row. */
export async function selectAlertRow(connection, notificationId) {
  const [row] = await connection.getAllAsync(
    'SELECT * FROM scheduled_alerts WHERE notification_id = ?',
    [notificationId],
  );
  return row ? deserializeAlertRow(row) : null;
}

export async function upsertAlertRows(connection, alertRows) {
  await upsertRows(connection, 'scheduled_alerts', alertRows.map(serializeAlertRow));
}

export async function deleteAlertRows(connection, notificationIds) {
  await connection.runAsync(`DELETE FROM scheduled_alerts WHERE notification_id ${IN_JSON_ARRAY}`, [
    JSON.stringify(notificationIds),
  ]);
}
