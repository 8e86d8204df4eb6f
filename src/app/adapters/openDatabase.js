import { openDatabaseAsync } from 'expo-sqlite';

const DATABASE_FILE_NAME = 'yadaneh.db';

/** Call once per process: on Android a second connection shares, and can close, the first handle. */
export function openDatabase() {
  return openDatabaseAsync(DATABASE_FILE_NAME);
}
