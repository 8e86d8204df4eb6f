import { useStore } from 'zustand';
import { useRuntime } from '../../../shared/hooks/useRuntime.js';

export function useReminders() {
  return useStore(useRuntime().reminderStore, (state) => state.reminders);
}
