import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotificationService } from '../../../src/notifications/adapters/createNotificationService.js';
import { ALERT, buildNativeRequest, buildNativeResponse } from '../support/nativeObjects.js';

jest.mock('expo-notifications', () => require('../support/expoNotificationsMock.js'));
jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));

const LABELS = {
  snoozeTitle: '۱۰ دقیقه بعد',
  doneTitle: 'انجام شد',
  channels: [{ melodyId: 'rain', name: 'باران' }],
};
const TEST_REQUEST = { identifier: 'test', content: { title: 'اعلان آزمایشی' } };

const service = createNotificationService();

beforeEach(() => jest.resetAllMocks());

describe.each([
  ['getPermission', Notifications.getPermissionsAsync],
  ['requestPermission', Notifications.requestPermissionsAsync],
])('%s', (methodName, nativeMethod) => {
  test.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, true, true],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, false, true],
    [{ status: 'denied', granted: false, canAskAgain: true }, false, true],
    [{ status: 'denied', granted: false, canAskAgain: false }, false, false],
    [{ status: 'denied', granted: true, canAskAgain: true }, false, false],
  ])('reads %j as isGranted %s, canAskAgain %s', async (permission, isGranted, canAskAgain) => {
    nativeMethod.mockResolvedValue(permission);

    expect(await service[methodName]()).toMatchObject({ isGranted, canAskAgain });
  });
});

describe('a permission request', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test.each([
    ['denied', 100, true],
    ['denied', 2000, false],
    ['granted', 100, false],
  ])('%s after %i ms has wasPromptBlocked %s', async (status, durationMs, wasPromptBlocked) => {
    const granted = status === 'granted';
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      jest.advanceTimersByTime(durationMs);
      return { status, granted, canAskAgain: granted };
    });

    expect(await service.requestPermission()).toMatchObject({ wasPromptBlocked });
  });
});

test.each([
  [
    'android',
    [['melody_rain_v1', { name: 'باران', importance: 6, sound: 'rain.wav', enableVibrate: true }]],
  ],
  ['ios', []],
])('creates the channels that %s needs', async (platform, expectedCalls) => {
  Platform.OS = platform;
  await service.configureAlerts(LABELS);

  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(expectedCalls);
});

test.each([
  ['android', false],
  ['ios', true],
])('on %s, Snooze has opensAppToForeground %s', async (platform, opensAppToForeground) => {
  Platform.OS = platform;
  await service.configureAlerts(LABELS);

  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('reminder', [
    { identifier: 'snooze', buttonTitle: '۱۰ دقیقه بعد', options: { opensAppToForeground } },
    { identifier: 'done', buttonTitle: 'انجام شد', options: { opensAppToForeground: false } },
  ]);
});

test.each([
  ['android', { priority: 'max' }, { channelId: 'melody_rain_v1' }],
  ['ios', { interruptionLevel: 'timeSensitive' }, null],
])(
  'presents a notification at once and with no actions on %s',
  async (platform, fields, trigger) => {
    Platform.OS = platform;
    await service.presentNotification({ title: 'عنوان', body: 'متن', melodyId: 'rain' });

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      content: { title: 'عنوان', body: 'متن', sound: 'rain.wav', ...fields },
      trigger,
    });
  },
);

test('shows a foreground alert with its sound', async () => {
  service.enableForegroundAlerts(jest.fn());
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

test('passes on the error of a foreground alert', () => {
  const onError = jest.fn();
  const error = new Error('Timed out');
  service.enableForegroundAlerts(onError);
  Notifications.setNotificationHandler.mock.lastCall[0].handleError(ALERT.notificationId, error);

  expect(onError).toHaveBeenCalledWith(error);
});

test('lists only the delivered notifications that belong to a reminder', async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    { request: TEST_REQUEST },
    { request: buildNativeRequest() },
  ]);

  expect(await service.getDeliveredAlerts()).toEqual([ALERT]);
});

test("ignores Android's own group summary among the delivered notifications", async () => {
  const request = {
    identifier: 'expo-notifications://foreign_notifications?tag=ranker_group&id=2147483647',
    content: { title: null, body: null, data: { 'android.showWhen': false } },
  };
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([{ request }]);

  expect(await service.getDeliveredAlerts()).toEqual([]);
});

test('dismisses by identifier', async () => {
  await service.dismissAlert(ALERT.notificationId);

  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([[ALERT.notificationId]]);
});

describe.each([
  {
    methodName: 'addReceivedListener',
    nativeMethod: Notifications.addNotificationReceivedListener,
    buildEvent: (request) => ({ request }),
    expectedEvent: ALERT,
  },
  {
    methodName: 'addResponseListener',
    nativeMethod: Notifications.addNotificationResponseReceivedListener,
    buildEvent: (request) => buildNativeResponse({ request, actionIdentifier: 'done' }),
    expectedEvent: { ...ALERT, action: 'done' },
  },
])('$methodName', ({ methodName, nativeMethod, buildEvent, expectedEvent }) => {
  test('passes on only the events of a reminder', () => {
    const listener = jest.fn();
    service[methodName](listener);
    const [emitEvent] = nativeMethod.mock.lastCall;
    emitEvent(buildEvent(TEST_REQUEST));
    emitEvent(buildEvent(buildNativeRequest()));

    expect(listener.mock.calls).toEqual([[expectedEvent]]);
  });

  test('returns a function that removes the subscription', () => {
    const remove = jest.fn();
    nativeMethod.mockReturnValue({ remove });
    const unsubscribe = service[methodName](jest.fn());
    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ['a tap', buildNativeResponse(), { ...ALERT, action: 'open' }],
  ['nothing', null, null],
])('reads %s as the last response', (_name, nativeResponse, expectedResponse) => {
  Notifications.getLastNotificationResponse.mockReturnValue(nativeResponse);

  expect(service.getLastResponse()).toEqual(expectedResponse);
});

test('clears the last response', () => {
  service.clearLastResponse();

  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
