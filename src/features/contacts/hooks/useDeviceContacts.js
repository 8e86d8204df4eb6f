import { useCallback, useEffect, useState } from 'react';
import { useRuntime } from '../../../shared/hooks/useRuntime.js';
import { sortContacts } from '../lib/sortContacts.js';

const READABLE_STATUSES = ['granted', 'limited'];

async function readContacts(contactService, shouldPrompt) {
  let permission = await contactService.getPermission();
  if (shouldPrompt && permission.canAskAgain && !READABLE_STATUSES.includes(permission.status)) {
    permission = await contactService.requestPermission();
  }
  if (!READABLE_STATUSES.includes(permission.status)) return { status: 'denied' };
  const contacts = sortContacts(await contactService.listContacts());
  return { status: 'ready', contacts, isLimited: permission.status === 'limited' };
}

/**
 * Asks for permission and reads the device's contacts, and reads them again on each return to the
 * app. `status` is `loading`, `denied`, `failed` or `ready`.
 */
export function useDeviceContacts() {
  const { services } = useRuntime();
  const [result, setResult] = useState({ status: 'loading' });

  const loadContacts = useCallback(
    ({ shouldPrompt }) =>
      readContacts(services.contacts, shouldPrompt).then(setResult, (error) => {
        services.reportCrash(error, { operation: 'readContacts' });
        setResult({ status: 'failed' });
      }),
    [services],
  );

  useEffect(() => {
    loadContacts({ shouldPrompt: true });
    return services.appState.addForegroundListener(() => loadContacts({ shouldPrompt: false }));
  }, [loadContacts, services]);

  return { ...result, reloadContacts: () => loadContacts({ shouldPrompt: true }) };
}
