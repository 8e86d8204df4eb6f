import { useStore } from 'zustand';
import { useRuntime } from './useRuntime.js';

export function useSettings() {
  return useStore(useRuntime().settingsStore, (state) => state.settings);
}
