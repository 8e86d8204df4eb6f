import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import {
  ALERT_CATEGORY_ID,
  buildChannelTrigger,
  buildNativeContent,
  getChannelId,
  getSoundFile,
  parseRequest,
  parseResponse,
} from './notificationFormat.js';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

const MIN_PROMPT_DURATION_MS = 700;

// On Android 13+, `granted` stays true when notifications are switched off; `status` does not.
// A request then shows no prompt, so only the system settings can help.
function parsePermission({ status, granted, canAskAgain }) {
  const isGranted = status === 'granted';
  const isSwitchedOff = granted && !isGranted;
  return { isGranted, canAskAgain: canAskAgain && !isSwitchedOff };
}

// Android's `canAskAgain` is stored at the previous request, so it can be true when the OS will show
// no prompt. That result equals a final refusal, except that it arrives before a user could answer.
async function requestPermission() {
  const startTime = Date.now();
  const permission = parsePermission(await Notifications.requestPermissionsAsync());
  const isImmediate = Date.now() - startTime < MIN_PROMPT_DURATION_MS;
  const isBlocked = !permission.isGranted && !permission.canAskAgain;
  return { ...permission, wasPromptBlocked: isBlocked && isImmediate };
}

function createChannel({ melodyId, name }) {
  return Notifications.setNotificationChannelAsync(getChannelId(melodyId), {
    name,
    importance: Notifications.AndroidImportance.HIGH,
    sound: getSoundFile(melodyId),
    enableVibrate: true,
  });
}

function createCategory({ snoozeTitle, doneTitle }) {
  return Notifications.setNotificationCategoryAsync(ALERT_CATEGORY_ID, [
    {
      identifier: 'snooze',
      buttonTitle: snoozeTitle,
      // iOS may suspend a background action before JavaScript has scheduled the snooze.
      options: { opensAppToForeground: Platform.OS === 'ios' },
    },
    { identifier: 'done', buttonTitle: doneTitle, options: { opensAppToForeground: false } },
  ]);
}

export function createNotificationService() {
  return {
    getPermission: async () => parsePermission(await Notifications.getPermissionsAsync()),

    requestPermission,

    /** Creates or renames the action buttons and, on Android, one channel per melody. */
    async configureAlerts(labels) {
      if (Platform.OS === 'android') await Promise.all(labels.channels.map(createChannel));
      await createCategory(labels);
    },

    /** Without this handler, the OS discards an alert that fires while the app is open. */
    enableForegroundAlerts(onError) {
      Notifications.setNotificationHandler({
        handleNotification: async () => FOREGROUND_BEHAVIOR,
        handleError: (_notificationId, error) => onError(error),
      });
    },

    presentNotification: (content) =>
      Notifications.scheduleNotificationAsync({
        content: buildNativeContent(content),
        trigger: buildChannelTrigger(content.melodyId),
      }),

    async getDeliveredAlerts() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return notifications.map(({ request }) => parseRequest(request)).filter(Boolean);
    },

    dismissAlert: (notificationId) => Notifications.dismissNotificationAsync(notificationId),

    addReceivedListener(listener) {
      const subscription = Notifications.addNotificationReceivedListener(({ request }) => {
        const alert = parseRequest(request);
        if (alert) listener(alert);
      });
      return () => subscription.remove();
    },

    addResponseListener(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener((event) => {
        const response = parseResponse(event);
        if (response) listener(response);
      });
      return () => subscription.remove();
    },

    getLastResponse: () => parseResponse(Notifications.getLastNotificationResponse()),

    clearLastResponse: () => Notifications.clearLastNotificationResponse(),
  };
}
