import { useCallback } from 'react';
import { useRuntime } from './useRuntime.js';

/** Returns a function that plays one haptic tick. */
export function useSelectionFeedback() {
  const { haptics, reportCrash } = useRuntime().services;
  return useCallback(() => {
    haptics
      .playSelectionFeedback()
      .catch((error) => reportCrash(error, { operation: 'playSelectionFeedback' }));
  }, [haptics, reportCrash]);
}
