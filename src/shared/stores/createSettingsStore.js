import { createStore } from 'zustand/vanilla';
import { selectSettings, upsertSettings } from '../database/settingsRepository.js';
import { DEFAULT_SETTINGS } from '../lib/settingsSchema.js';

/** `onUpdated` runs after each committed change. */
export function createSettingsStore({ database, onUpdated }) {
  return createStore((set) => ({
    settings: DEFAULT_SETTINGS,

    async loadSettings() {
      set({ settings: await database.runTransaction(selectSettings) });
    },

    async updateSettings(changes) {
      await database.runTransaction((connection) => upsertSettings(connection, changes));
      set(({ settings }) => ({ settings: { ...settings, ...changes } }));
      onUpdated();
    },
  }));
}
