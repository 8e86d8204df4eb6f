import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** Keeps the splash screen visible until `hideSplashScreen`. Call it before the first render. */
export function createSystemUiService(reportCrash) {
  preventAutoHideAsync().catch((error) => reportCrash(error, { operation: 'keepSplashScreen' }));
  return {
    hideSplashScreen: hideAsync,
    async applyTheme({ colorScheme, backgroundColor }) {
      Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme);
      await setBackgroundColorAsync(backgroundColor);
    },
  };
}
