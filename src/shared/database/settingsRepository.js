import { DEFAULT_SETTINGS } from '../lib/settingsSchema.js';
import { upsertRows } from './batchQueries.js';

export async function selectSettings(connection) {
  const rows = await connection.getAllAsync('SELECT key, value FROM settings');
  const storedEntries = rows.map(({ key, value }) => [key, JSON.parse(value)]);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(storedEntries) };
}

export async function upsertSettings(connection, changes) {
  const rows = Object.entries(changes).map(([key, value]) => ({
    key,
    value: JSON.stringify(value),
  }));
  await upsertRows(connection, 'settings', rows);
}
