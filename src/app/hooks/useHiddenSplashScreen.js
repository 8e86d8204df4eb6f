import { useEffect } from 'react';
import { useRuntime } from '../../shared/hooks/useRuntime.js';

/** Hides the splash screen once the calling component, a first screen, has mounted. */
export function useHiddenSplashScreen() {
  const { systemUi } = useRuntime().services;
  useEffect(() => {
    systemUi.hideSplashScreen();
  }, [systemUi]);
}
