import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { canOpenURL, openSettings as openAppSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

const ANDROID_12_API_LEVEL = 31;
const ACTIVITY_ALREADY_STARTED_CODE = 'E_ACTIVITY_ALREADY_STARTED';

/** Resolves to false when no installed app handles `url`. */
async function openUrl(url) {
  try {
    if (!(await canOpenURL(url))) return false;
    await openURL(url);
    return true;
  } catch {
    // Both calls can report a missing handler by rejecting, with no code that identifies the cause.
    return false;
  }
}

function listSettingsPages() {
  if (Platform.OS === 'ios') return ['app', 'notifications'];
  if (Platform.Version < ANDROID_12_API_LEVEL) return ['app', 'notifications', 'battery'];
  return ['app', 'notifications', 'exactAlarms', 'battery'];
}

function getSettingsIntent(page) {
  const packageName = Constants.expoConfig.android.package;
  const intents = {
    notifications: {
      action: ActivityAction.APP_NOTIFICATION_SETTINGS,
      params: { extra: { 'android.provider.extra.APP_PACKAGE': packageName } },
    },
    exactAlarms: {
      action: ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM,
      params: { data: `package:${packageName}` },
    },
    battery: { action: ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS, params: {} },
  };
  return intents[page];
}

async function openAndroidSettings(page) {
  const { action, params } = getSettingsIntent(page);
  try {
    await startActivityAsync(action, params);
  } catch (error) {
    // After a double tap, the first call has already opened the page.
    if (error.code === ACTIVITY_ALREADY_STARTED_CODE) return;
    // Android 7 has no notification page, and some vendors remove other pages.
    await openAppSettings();
  }
}

export function createLinkingService() {
  const settingsPages = listSettingsPages();
  return {
    openUrl,
    settingsPages,
    /** On Android the promise can stay pending until the user returns to the app. */
    async openSettings(page) {
      if (!settingsPages.includes(page)) throw new RangeError(`Unsupported settings page: ${page}`);
      // On iOS the notification settings are part of the app's page.
      if (page === 'app' || Platform.OS === 'ios') await openAppSettings();
      else await openAndroidSettings(page);
    },
  };
}
