import { AppState } from 'react-native';

export function createAppStateService() {
  return {
    /** Returns a function that removes the listener. */
    addForegroundListener(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
  };
}
