import { DAILY } from '../support/builders.js';
import { createTestDevice } from './support/createTestDevice.js';

const GRANTED = { isGranted: true, canAskAgain: true };
const BLOCKED = { isGranted: false, canAskAgain: false };

let device;

beforeEach(async () => {
  device = await createTestDevice({ isGranted: false });
});

test('an empty app reads the permission without prompting', () => {
  expect(device.getStatus().permission).toEqual({ isGranted: false, canAskAgain: true });
  expect(device.notifications.getPromptCount()).toBe(0);
});

test('the first save prompts and publishes the answer', async () => {
  await device.addReminder();

  expect(device.getStatus().permission).toEqual(GRANTED);
});

describe('after a refusal', () => {
  beforeEach(async () => {
    device.notifications.setPromptAnswer(false);
    await device.addReminder({ repeat: DAILY });
  });

  test('another save does not prompt', async () => {
    await device.addReminder();

    expect(device.notifications.getPromptCount()).toBe(1);
  });

  test('an explicit request prompts again', async () => {
    await device.runtime.alerts.requestPermission();

    expect(device.notifications.getPromptCount()).toBe(2);
    expect(device.getStatus().permission).toEqual(BLOCKED);
  });

  test('a second refusal does not open the system settings', async () => {
    await device.runtime.alerts.requestPermission();

    expect(device.linking.openedSettingsPages).toEqual([]);
  });

  test('a grant in the system settings reschedules the window', async () => {
    device.notifications.setPermission(GRANTED);

    expect(await device.recordCalls(device.runtime.alerts.refreshPermission)).toHaveLength(60);
  });
});

describe('when the OS has blocked the prompt since the permission was read', () => {
  beforeEach(() => device.notifications.setPermission(BLOCKED));

  test('an explicit request opens the system settings', async () => {
    await device.runtime.alerts.requestPermission();

    expect(device.linking.openedSettingsPages).toEqual(['notifications']);
  });

  test('a save does not open the system settings', async () => {
    await device.addReminder();

    expect(device.linking.openedSettingsPages).toEqual([]);
  });
});

describe('the test notification', () => {
  beforeEach(() => device.notifications.setPermission(GRANTED));

  test('plays the default melody and outlives a reconcile', async () => {
    await device.runtime.settingsStore.getState().updateSettings({ defaultMelodyId: 'rain' });
    await device.runtime.alerts.sendTestNotification();
    await device.reconcileAlerts();

    expect(device.notifications.listDelivered()).toMatchObject([
      { title: 'اعلان آزمایشی', melodyId: 'rain' },
    ]);
  });

  test('takes no pending slot', async () => {
    expect(await device.recordCalls(device.runtime.alerts.sendTestNotification)).toEqual([]);
  });
});
