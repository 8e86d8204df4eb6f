import { DEFAULT_ACTION_IDENTIFIER } from './expoNotificationsMock.js';

export const ALERT = {
  notificationId: 'reminder-1:occurrence:2027-01-09T05:30:00.000Z',
  reminderId: 'reminder-1',
  kind: 'occurrence',
  fireAt: '2027-01-09T05:30:00.000Z',
  title: 'دارو',
  body: 'شنبه ۱۹ دی ۱۴۰۵، ساعت ۰۹:۰۰',
  melodyId: 'rain',
};

export function buildNativeRequest(fields) {
  const { notificationId, title, body, ...data } = { ...ALERT, ...fields };
  return { identifier: notificationId, content: { title, body, data } };
}

export function buildNativeResponse({
  actionIdentifier = DEFAULT_ACTION_IDENTIFIER,
  request = buildNativeRequest(),
} = {}) {
  return { actionIdentifier, notification: { request } };
}
