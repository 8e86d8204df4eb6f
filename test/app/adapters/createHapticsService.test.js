import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { createHapticsService } from '../../../src/app/adapters/createHapticsService.js';

jest.mock('expo-haptics', () => ({
  AndroidHaptics: { Clock_Tick: 'clock-tick' },
  performAndroidHapticsAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));
jest.mock('react-native', () => ({ Platform: {} }));

beforeEach(() => jest.resetAllMocks());

test('plays the clock tick on Android', async () => {
  Platform.OS = 'android';

  await createHapticsService().playSelectionFeedback();

  expect(performAndroidHapticsAsync).toHaveBeenCalledWith('clock-tick');
  expect(selectionAsync).not.toHaveBeenCalled();
});

test('plays the selection feedback on iOS', async () => {
  Platform.OS = 'ios';

  await createHapticsService().playSelectionFeedback();

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});
