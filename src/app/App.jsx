import '../../global.css';
import { I18nextProvider } from 'react-i18next';
import { I18nManager } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RuntimeContext } from '../shared/hooks/useRuntime.js';
import { i18n } from '../shared/i18n/i18n.js';
import { RenderErrorBoundary } from './components/RenderErrorBoundary.jsx';
import { StartupGate } from './components/StartupGate.jsx';
import { AppNavigator } from './navigation/AppNavigator.jsx';
import { ConfirmationProvider } from './providers/ConfirmationProvider.jsx';
import { SnackbarProvider } from './providers/SnackbarProvider.jsx';
import { ThemeProvider } from './providers/ThemeProvider.jsx';

// These apply from the next launch; expo-localization's `forcesRTL` covers the first one.
I18nManager.allowRTL(true);
I18nManager.forceRTL(true);

export function App({ runtime }) {
  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <RenderErrorBoundary reportCrash={runtime.services.reportCrash}>
                  <StartupGate>
                    <ConfirmationProvider>
                      <SnackbarProvider>
                        <AppNavigator />
                      </SnackbarProvider>
                    </ConfirmationProvider>
                  </StartupGate>
                </RenderErrorBoundary>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </RuntimeContext>
  );
}
