import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

export function createHapticsService() {
  return {
    // On Android `selectionAsync` drives the vibrator directly. The clock tick is the feedback of
    // the system's own pickers, and follows the user's touch feedback setting.
    playSelectionFeedback: () =>
      Platform.OS === 'android'
        ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
        : selectionAsync(),
  };
}
