import Constants from 'expo-constants';
import { createAlertScheduler } from '../notifications/adapters/createAlertScheduler.js';
import { createNotificationService } from '../notifications/adapters/createNotificationService.js';
import { createAppStateService } from './adapters/createAppStateService.js';
import { createAudioService } from './adapters/createAudioService.js';
import { createClockService } from './adapters/createClockService.js';
import { createContactsService } from './adapters/createContactsService.js';
import { createCrashReporter } from './adapters/createCrashReporter.js';
import { createFilesService } from './adapters/createFilesService.js';
import { createHapticsService } from './adapters/createHapticsService.js';
import { createLinkingService } from './adapters/createLinkingService.js';
import { createSharingService } from './adapters/createSharingService.js';
import { createSystemUiService } from './adapters/createSystemUiService.js';
import { generateId } from './adapters/generateId.js';
import { openDatabase } from './adapters/openDatabase.js';

/** Returns the `services` object for a phone. Call it once, before the first render. */
export function createDeviceServices() {
  const appVersion = Constants.expoConfig.version;
  const { reportCrash } = createCrashReporter({
    // Expo replaces this expression with its value at build time.
    endpoint: process.env.EXPO_PUBLIC_CRASH_ENDPOINT,
    appVersion,
  });
  return {
    alertScheduler: createAlertScheduler(),
    appState: createAppStateService(),
    appVersion,
    audio: createAudioService(reportCrash),
    clock: createClockService(),
    contacts: createContactsService(),
    files: createFilesService(),
    generateId,
    haptics: createHapticsService(),
    linking: createLinkingService(),
    notifications: createNotificationService(),
    openDatabase,
    reportCrash,
    sharing: createSharingService(),
    systemUi: createSystemUiService(reportCrash),
  };
}
