import { Mutex } from 'async-mutex';
import { MIGRATIONS } from './migrations.js';

// expo-sqlite leaves all three off.
const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
`;

async function migrateSchema(connection) {
  const [{ user_version: storedVersion }] = await connection.getAllAsync('PRAGMA user_version');
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(
      `Database user_version ${storedVersion} is newer than the supported ${MIGRATIONS.length}`,
    );
  }
  for (let version = storedVersion; version < MIGRATIONS.length; version += 1) {
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`),
    );
  }
}

/**
 * Wraps the process's only SQLite connection, opened on first use. expo-sqlite lets overlapping
 * transactions roll each other back, so all access goes through one mutex.
 */
export function createDatabase(openConnection) {
  const mutex = new Mutex();
  let connection = null;
  let isMigrated = false;

  async function prepareConnection() {
    connection ??= await openConnection();
    if (isMigrated) return;
    await connection.execAsync(CONNECTION_PRAGMAS);
    await migrateSchema(connection);
    isMigrated = true;
  }

  return {
    /** Resolves to the result of `runQueries(connection)` once committed. Calls must not nest. */
    runTransaction: (runQueries) =>
      mutex.runExclusive(async () => {
        await prepareConnection();
        let result;
        await connection.withTransactionAsync(async () => {
          result = await runQueries(connection);
        });
        return result;
      }),
  };
}
