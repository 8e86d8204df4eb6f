// Converts between the app's alerts and the objects of expo-notifications.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { MELODIES } from '../../features/melodies/lib/melodies.js';

export const ALERT_CATEGORY_ID = 'reminder';

// Android fixes a channel's sound and importance at creation; changing either needs a new version.
const CHANNEL_VERSION = 1;

export function getChannelId(melodyId) {
  return `melody_${melodyId}_v${CHANNEL_VERSION}`;
}

export function getSoundFile(melodyId) {
  return MELODIES.find(({ id }) => id === melodyId).file;
}

export function buildNativeContent({ title, body, melodyId }) {
  const content = { title, body, sound: getSoundFile(melodyId) };
  return Platform.OS === 'android'
    ? { ...content, priority: Notifications.AndroidNotificationPriority.MAX }
    : { ...content, interruptionLevel: 'timeSensitive' };
}

/** Returns the trigger fields that select a channel; alone, they are an immediate trigger. */
export function buildChannelTrigger(melodyId) {
  return Platform.OS === 'android' ? { channelId: getChannelId(melodyId) } : null;
}

/** Returns the alert that a notification request holds, or null if it belongs to no reminder. */
export function parseRequest({ identifier, content }) {
  // The library parses `dataString` into `data` everywhere except in the Android task's payload.
  const data = content.data ?? JSON.parse(content.dataString ?? '{}');
  if (!data.reminderId) return null;
  const { reminderId, kind, fireAt, melodyId } = data;
  const { title, body } = content;
  return { notificationId: identifier, reminderId, kind, fireAt, title, body, melodyId };
}

/** Returns the alert with its `action`, or null if `nativeResponse` is not a response to one. */
export function parseResponse(nativeResponse) {
  const alert =
    nativeResponse?.actionIdentifier && parseRequest(nativeResponse.notification.request);
  if (!alert) return null;
  const isTap = nativeResponse.actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER;
  return { ...alert, action: isTap ? 'open' : nativeResponse.actionIdentifier };
}
