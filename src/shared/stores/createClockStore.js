import { createStore } from 'zustand/vanilla';
import { readClock } from '../lib/clock.js';

/** Holds the clock reading that every time label shares. The app refreshes it each minute. */
export function createClockStore(clock) {
  return createStore((set) => ({
    now: readClock(clock),
    refreshNow: () => set({ now: readClock(clock) }),
  }));
}
