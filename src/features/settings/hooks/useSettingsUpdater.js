import { useActionRunner } from '../../../shared/hooks/useActionRunner.js';
import { useRuntime } from '../../../shared/hooks/useRuntime.js';

/** Returns `updateSettings(changes)`, which applies and stores them at once. */
export function useSettingsUpdater() {
  const { settingsStore } = useRuntime();
  const runAction = useActionRunner();
  return (changes) =>
    runAction('updateSettings', () => settingsStore.getState().updateSettings(changes));
}
