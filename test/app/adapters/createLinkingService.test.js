import { startActivityAsync } from 'expo-intent-launcher';
import { canOpenURL, openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { createLinkingService } from '../../../src/app/adapters/createLinkingService.js';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.yadaneh' } } }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: {
    APP_NOTIFICATION_SETTINGS: 'android.settings.APP_NOTIFICATION_SETTINGS',
    IGNORE_BATTERY_OPTIMIZATION_SETTINGS: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
    REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
  },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({
  canOpenURL: jest.fn(),
  openSettings: jest.fn(),
  openURL: jest.fn(),
}));
jest.mock('react-native', () => ({ Platform: {} }));

const ANDROID_11 = { OS: 'android', Version: 30 };
const ANDROID_12 = { OS: 'android', Version: 31 };
const IOS = { OS: 'ios', Version: '18.0' };
const PHONE_URL = 'tel:+989120001234';

function createLinking(platform) {
  Object.assign(Platform, platform);
  return createLinkingService();
}

beforeEach(() => jest.resetAllMocks());

describe('openUrl', () => {
  test('opens a URL that an app handles', async () => {
    canOpenURL.mockResolvedValue(true);

    expect(await createLinking(IOS).openUrl(PHONE_URL)).toBe(true);
    expect(openURL).toHaveBeenCalledWith(PHONE_URL);
  });

  test('returns false without opening a URL that no app handles', async () => {
    canOpenURL.mockResolvedValue(false);

    expect(await createLinking(IOS).openUrl(PHONE_URL)).toBe(false);
    expect(openURL).not.toHaveBeenCalled();
  });

  test('returns false when canOpenURL rejects', async () => {
    canOpenURL.mockRejectedValue(new Error('Unable to open URL'));

    expect(await createLinking(IOS).openUrl(PHONE_URL)).toBe(false);
  });

  test('returns false when openURL rejects', async () => {
    canOpenURL.mockResolvedValue(true);
    openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));

    expect(await createLinking(ANDROID_12).openUrl(PHONE_URL)).toBe(false);
  });
});

describe('settingsPages', () => {
  test.each([
    ['iOS', IOS, ['app', 'notifications']],
    ['Android 11', ANDROID_11, ['app', 'notifications', 'battery']],
    ['Android 12', ANDROID_12, ['app', 'notifications', 'exactAlarms', 'battery']],
  ])('lists the pages of %s', (_name, platform, expectedPages) => {
    expect(createLinking(platform).settingsPages).toEqual(expectedPages);
  });
});

describe('openSettings', () => {
  test.each([
    { page: 'app', platform: ANDROID_12 },
    { page: 'app', platform: IOS },
    { page: 'notifications', platform: IOS },
  ])("opens the app's page for $page on $platform.OS", async ({ page, platform }) => {
    await createLinking(platform).openSettings(page);

    expect(openSettings).toHaveBeenCalledTimes(1);
    expect(startActivityAsync).not.toHaveBeenCalled();
  });

  test.each([
    [
      'notifications',
      'android.settings.APP_NOTIFICATION_SETTINGS',
      { extra: { 'android.provider.extra.APP_PACKAGE': 'app.yadaneh' } },
    ],
    [
      'exactAlarms',
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
      { data: 'package:app.yadaneh' },
    ],
    ['battery', 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS', {}],
  ])('starts the Android activity for %s', async (page, expectedAction, expectedParams) => {
    await createLinking(ANDROID_12).openSettings(page);

    expect(startActivityAsync).toHaveBeenCalledWith(expectedAction, expectedParams);
    expect(openSettings).not.toHaveBeenCalled();
  });

  test("falls back to the app's page when the phone lacks the activity", async () => {
    startActivityAsync.mockRejectedValue(new Error('No Activity found to handle Intent'));

    await createLinking(ANDROID_12).openSettings('battery');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('opens no second page while an activity is already started', async () => {
    startActivityAsync.mockRejectedValue({ code: 'E_ACTIVITY_ALREADY_STARTED' });

    await createLinking(ANDROID_12).openSettings('battery');

    expect(openSettings).not.toHaveBeenCalled();
  });

  test('rejects a page that the OS version does not have', async () => {
    await expect(createLinking(ANDROID_11).openSettings('exactAlarms')).rejects.toThrow(RangeError);
  });
});
