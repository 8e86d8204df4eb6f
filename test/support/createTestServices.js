import { createDatabase } from '../../src/shared/database/createDatabase.js';
import { upsertReminders } from '../../src/shared/database/reminderRepository.js';
import { upsertSettings } from '../../src/shared/database/settingsRepository.js';
import { convertToInstant } from '../../src/shared/lib/instant.js';
import { createFakeClock } from '../fakes/createFakeClock.js';
import { createFakeServices } from '../fakes/createFakeServices.js';
import { NOW } from './builders.js';
import { openTestConnection } from './openTestConnection.js';

/** Returns the fakes of one device at the local date-time `now`, with its database filled. */
export async function createTestServices({
  now = NOW,
  reminders = [],
  settings = {},
  platform,
  initializeEngine,
} = {}) {
  const connection = await openTestConnection(initializeEngine);
  const openDatabase = async () => connection;
  await createDatabase(openDatabase).runTransaction(async () => {
    await upsertReminders(connection, reminders);
    await upsertSettings(connection, settings);
  });
  return createFakeServices({
    clock: createFakeClock(convertToInstant(now)),
    openDatabase,
    platform,
  });
}
