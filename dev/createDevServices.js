import { generateId } from '../src/app/adapters/generateId.js';
import { openDatabase } from '../src/app/adapters/openDatabase.js';
import { createFakeServices } from '../test/fakes/createFakeServices.js';
import { createBrowserAudio } from './createBrowserAudio.js';
import { createDevClock } from './createDevClock.js';
import { pickBrowserFile } from './pickBrowserFile.js';
import { SAMPLE_CONTACTS } from './sampleContacts.js';

const ALERT_POLL_INTERVAL_MS = 250;

async function rejectDatabaseOpen() {
  throw new Error('openDatabase failed because the URL has fault=database');
}

/** `urlParams` can hold `now`, an instant at which the clock stands still, and `fault=database`. */
export function createDevServices(urlParams) {
  const services = createFakeServices({
    clock: createDevClock(urlParams.get('now')),
    openDatabase: urlParams.get('fault') === 'database' ? rejectDatabaseOpen : openDatabase,
  });
  services.contacts.setContacts(SAMPLE_CONTACTS);
  // The fake OS starts anew on each reload, and would otherwise forget the grant.
  services.notifications.setPermission({ isGranted: true, canAskAgain: true });
  setInterval(services.alertScheduler.fireDueAlerts, ALERT_POLL_INTERVAL_MS);

  return {
    ...services,
    audio: createBrowserAudio(),
    files: { pickFile: pickBrowserFile },
    generateId,
    reportCrash: async (error, context) => console.error(error, context),
  };
}
