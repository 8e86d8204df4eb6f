import { setImmediate as flushPromises } from 'node:timers/promises';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import { createSystemUiService } from '../../../src/app/adapters/createSystemUiService.js';

jest.mock('expo-splash-screen', () => ({ hideAsync: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));
jest.mock('react-native', () => ({ Appearance: { setColorScheme: jest.fn() } }));

const DARK_THEME = { colorScheme: 'dark', backgroundColor: '#1C1919' };

const reportCrash = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  preventAutoHideAsync.mockResolvedValue(true);
});

test('keeps the splash screen visible from its creation', () => {
  createSystemUiService(reportCrash);

  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(hideAsync).not.toHaveBeenCalled();
});

test('reports a failure to keep the splash screen visible', async () => {
  const error = new Error('The current activity is no longer available');
  preventAutoHideAsync.mockRejectedValue(error);

  createSystemUiService(reportCrash);
  await flushPromises();

  expect(reportCrash).toHaveBeenCalledWith(error, { operation: 'keepSplashScreen' });
});

test('hides the splash screen on request', async () => {
  await createSystemUiService(reportCrash).hideSplashScreen();

  expect(hideAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('applies the %s color scheme as %s', async (colorScheme, expectedValue) => {
  await createSystemUiService(reportCrash).applyTheme({ ...DARK_THEME, colorScheme });

  expect(Appearance.setColorScheme).toHaveBeenCalledWith(expectedValue);
});

test("sets the root view's background color", async () => {
  await createSystemUiService(reportCrash).applyTheme(DARK_THEME);

  expect(setBackgroundColorAsync).toHaveBeenCalledWith('#1C1919');
});
