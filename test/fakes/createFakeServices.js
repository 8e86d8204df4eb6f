import { createFakeAppState } from './createFakeAppState.js';
import { createFakeAudio } from './createFakeAudio.js';
import { createFakeContacts } from './createFakeContacts.js';
import { createFakeCrashReporter } from './createFakeCrashReporter.js';
import { createFakeFiles } from './createFakeFiles.js';
import { createFakeHaptics } from './createFakeHaptics.js';
import { createFakeLinking } from './createFakeLinking.js';
import { createFakeNotificationSystem } from './createFakeNotificationSystem.js';
import { createFakeSharing } from './createFakeSharing.js';
import { createFakeSystemUi } from './createFakeSystemUi.js';

/** Returns a `services` object of fakes around the given `clock` and a real SQLite database. */
export function createFakeServices({ clock, openDatabase, platform = 'android' }) {
  const { reportCrash, reports } = createFakeCrashReporter();
  let idCount = 0;
  return {
    ...createFakeNotificationSystem({ clock, platform }),
    appState: createFakeAppState(),
    appVersion: '1.0.0',
    audio: createFakeAudio(),
    clock,
    contacts: createFakeContacts(),
    crashReports: reports,
    files: createFakeFiles(),
    generateId() {
      idCount += 1;
      return `id-${idCount}`;
    },
    haptics: createFakeHaptics(),
    linking: createFakeLinking({ platform }),
    openDatabase,
    reportCrash,
    sharing: createFakeSharing(),
    systemUi: createFakeSystemUi(),
  };
}
