import { useStore } from 'zustand';
import { useRuntime } from './useRuntime.js';

/** Returns `{ timeZone, instant, localDateTime }`, and renders again each minute. */
export function useNow() {
  return useStore(useRuntime().clockStore, (state) => state.now);
}
