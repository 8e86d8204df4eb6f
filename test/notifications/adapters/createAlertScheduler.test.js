import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createAlertScheduler } from '../../../src/notifications/adapters/createAlertScheduler.js';
import { ALERT, buildNativeRequest } from '../support/nativeObjects.js';

jest.mock('expo-notifications', () => require('../support/expoNotificationsMock.js'));
jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));

const scheduler = createAlertScheduler();

beforeEach(() => jest.resetAllMocks());

test.each([
  ['android', { priority: 'max' }, { channelId: 'melody_rain_v1' }],
  ['ios', { interruptionLevel: 'timeSensitive' }, {}],
])('schedules a date trigger on %s', async (platform, contentFields, triggerFields) => {
  Platform.OS = platform;
  const { notificationId, reminderId, kind, fireAt, title, body, melodyId } = ALERT;
  await scheduler.schedule(reminderId, fireAt, { kind, title, body, melodyId });

  const expectedRequest = {
    identifier: notificationId,
    content: {
      title,
      body,
      sound: 'rain.wav',
      categoryIdentifier: 'reminder',
      data: { reminderId, kind, fireAt, melodyId },
      ...contentFields,
    },
    trigger: { type: 'date', date: new Date(fireAt), ...triggerFields },
  };
  expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual([[expectedRequest]]);
});

test('reads pending alerts back from their data', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([buildNativeRequest()]);

  expect(await scheduler.pending()).toEqual([ALERT]);
});

test('cancels by identifier', async () => {
  await scheduler.cancel(ALERT.notificationId);

  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([
    [ALERT.notificationId],
  ]);
});

test('cancels all alerts of one reminder only', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    buildNativeRequest({ notificationId: 'first' }),
    buildNativeRequest({ notificationId: 'other', reminderId: 'reminder-10' }),
    buildNativeRequest({ notificationId: 'second' }),
  ]);
  await scheduler.cancelAll('reminder-1');

  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([
    ['first'],
    ['second'],
  ]);
});
