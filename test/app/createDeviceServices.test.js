import { createDeviceServices } from '../../src/app/createDeviceServices.js';
import { createFakeAppState } from '../fakes/createFakeAppState.js';
import { createFakeAudio } from '../fakes/createFakeAudio.js';
import { createFakeClock } from '../fakes/createFakeClock.js';
import { createFakeContacts } from '../fakes/createFakeContacts.js';
import { createFakeFiles } from '../fakes/createFakeFiles.js';
import { createFakeHaptics } from '../fakes/createFakeHaptics.js';
import { createFakeLinking } from '../fakes/createFakeLinking.js';
import { createFakeSharing } from '../fakes/createFakeSharing.js';
import { createFakeSystemUi } from '../fakes/createFakeSystemUi.js';

jest.mock('expo-audio', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-contacts', () => ({ ContactField: {} }));
jest.mock('expo-crypto', () => ({}));
jest.mock('expo-document-picker', () => ({}));
jest.mock('expo-file-system', () => ({}));
jest.mock('expo-haptics', () => ({}));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-linking', () => ({}));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Asia/Tehran' }] }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: async () => true }));
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-system-ui', () => ({}));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('react-native-share', () => ({}));
jest.mock('../../src/notifications/adapters/createAlertScheduler.js', () => ({
  createAlertScheduler: () => ({}),
}));
jest.mock('../../src/notifications/adapters/createNotificationService.js', () => ({
  createNotificationService: () => ({}),
}));

afterEach(() => jest.restoreAllMocks());

test('takes appVersion from the app config', () => {
  expect(createDeviceServices().appVersion).toBe('1.2.3');
});

test('sends crash reports to EXPO_PUBLIC_CRASH_ENDPOINT', async () => {
  const endpoint = 'https://crashes.invalid/reports';
  jest.replaceProperty(process, 'env', { EXPO_PUBLIC_CRASH_ENDPOINT: endpoint });
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ ok: true });

  await createDeviceServices().reportCrash(new Error('Failure'), { operation: 'render' });

  expect(fetch).toHaveBeenCalledWith(endpoint, expect.objectContaining({ method: 'POST' }));
});

test.each([
  ['appState', createFakeAppState()],
  ['audio', createFakeAudio()],
  ['clock', createFakeClock('2027-01-08T10:50:00.000Z')],
  ['contacts', createFakeContacts()],
  ['files', createFakeFiles()],
  ['haptics', createFakeHaptics()],
  ['linking', createFakeLinking({ platform: 'ios' })],
  ['sharing', createFakeSharing()],
  ['systemUi', createFakeSystemUi()],
])('the %s fake has every member of its adapter', (serviceName, fake) => {
  const adapter = createDeviceServices()[serviceName];

  expect(Object.keys(fake)).toEqual(expect.arrayContaining(Object.keys(adapter)));
});
