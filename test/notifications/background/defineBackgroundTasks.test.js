import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { defineBackgroundTasks } from '../../../src/notifications/background/defineBackgroundTasks.js';
import { buildDraft, DAILY } from '../../support/builders.js';
import { createTestDevice } from '../support/createTestDevice.js';
import { injectFaults } from '../support/injectFaults.js';
import { ALERT, buildNativeRequest, buildNativeResponse } from '../support/nativeObjects.js';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-notifications', () => require('../support/expoNotificationsMock.js'));
jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));

beforeEach(() => jest.resetAllMocks());

/** Starts a process with no screens just after a daily reminder rang at 09:00. */
async function startAfterAlert(platform) {
  Platform.OS = platform;
  const device = await createTestDevice({ platform });
  await device.saveDraft(
    buildDraft({ startAt: '2027-01-09T09:00', repeat: DAILY }),
    ALERT.reminderId,
  );
  device.killApp();
  await device.advanceTo('2027-01-09T09:00');
  device.startHeadless();
  defineBackgroundTasks(device.runtime);
  return device;
}

function runTask(taskName, taskBody = {}) {
  const executeTask = new Map(TaskManager.defineTask.mock.calls).get(taskName);
  return executeTask(taskBody);
}

test.each([
  ['android', [['handle-alert-response']]],
  ['ios', []],
])('registers the tasks that %s runs', async (platform, expectedResponseCalls) => {
  await startAfterAlert(platform);

  expect(BackgroundTask.registerTaskAsync.mock.calls).toEqual([
    ['refill-alerts', { minimumInterval: 180 }],
  ]);
  expect(Notifications.registerTaskAsync.mock.calls).toEqual(expectedResponseCalls);
});

test('reports a failed registration', async () => {
  BackgroundTask.registerTaskAsync.mockRejectedValue(new Error('Unavailable'));
  const device = await startAfterAlert('ios');

  expect(device.crashReports).toMatchObject([{ context: { operation: 'registerRefillTask' } }]);
});

test('the refill task succeeds once the window is full', async () => {
  const device = await startAfterAlert('ios');

  expect(await runTask('refill-alerts')).toBe(BackgroundTask.BackgroundTaskResult.Success);
  expect(device.listPendingTimes()).toHaveLength(60);
});

test('the refill task fails when the reconcile does', async () => {
  const device = await startAfterAlert('ios');
  injectFaults(device.alertScheduler, ['pending']);

  expect(await runTask('refill-alerts')).toBe(BackgroundTask.BackgroundTaskResult.Failed);
});

test('the Android response task ends after the snooze and the dismissal', async () => {
  const device = await startAfterAlert('android');
  const { identifier, content } = buildNativeRequest();
  const request = { identifier, content: { dataString: JSON.stringify(content.data) } };
  await runTask('handle-alert-response', {
    data: buildNativeResponse({ actionIdentifier: 'snooze', request }),
  });

  expect(device.listPendingTimes()[0]).toBe('2027-01-09T09:10');
  expect(device.notifications.listDelivered()).toEqual([]);
});

test('the Android response task reports an error from the OS', async () => {
  const device = await startAfterAlert('android');
  await runTask('handle-alert-response', { error: { message: 'Unavailable' } });

  expect(device.crashReports).toMatchObject([{ context: { operation: 'runResponseTask' } }]);
});

test('an iOS action is handled with no screens', async () => {
  const device = await startAfterAlert('ios');
  await device.respondToLastAlert('done');
  await device.restartApp();

  expect(device.findOverdue(ALERT.reminderId)).toBeNull();
});
