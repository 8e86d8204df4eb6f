// An alert is one OS notification:
//   kind         `occurrence`, `advance` or `snooze`
//   fireAt       the instant at which it rings
//   occurrence   the local date-time that it announces; null for a snooze
//   localFireAt  `occurrence` minus the advance offset, if any; null for a snooze
import { compareStrings } from '../../shared/lib/collections.js';

export const MAX_PENDING_COUNT = 64;
export const WINDOW_SIZE = 60;
export const REFILL_NOTICE_COUNT = 3;

export function buildNotificationId({ reminderId, kind, fireAt }) {
  return `${reminderId}:${kind}:${fireAt}`;
}

export function createAlert({ reminderId, kind, fireAt, occurrence = null, localFireAt = null }) {
  const notificationId = buildNotificationId({ reminderId, kind, fireAt });
  return { notificationId, reminderId, kind, fireAt, occurrence, localFireAt };
}

/** Identifies an alert across time zones, where its `fireAt` and `notificationId` differ. */
export function getLocalKey({ reminderId, occurrence, localFireAt, fireAt }) {
  return `${reminderId}:${occurrence}:${localFireAt ?? fireAt}`;
}

/** A reminder has at most one alert per instant, and so per key. */
export function getInstantKey({ reminderId, fireAt }) {
  return `${reminderId}:${fireAt}`;
}

export function indexByNotificationId(alerts) {
  return new Map(alerts.map((alert) => [alert.notificationId, alert]));
}

export function compareByFireAt(first, second) {
  return compareStrings(first.fireAt, second.fireAt);
}

/** Returns the first `maxCount` alerts. If any are left out, the last ones get `hasRefillNotice`. */
export function truncateAlerts(alerts, maxCount) {
  const firstNoticeIndex = alerts.length > maxCount ? maxCount - REFILL_NOTICE_COUNT : Infinity;
  return alerts
    .slice(0, maxCount)
    .map((alert, index) => ({ ...alert, hasRefillNotice: index >= firstNoticeIndex }));
}
