import { useActionRunner } from './useActionRunner.js';
import { useRuntime } from './useRuntime.js';

/** Returns `openSystemSettings(page)`, where `page` is one of `services.linking.settingsPages`. */
export function useSystemSettings() {
  const { linking } = useRuntime().services;
  const runAction = useActionRunner();
  return (page) => runAction('openSettings', () => linking.openSettings(page));
}
