import { createFakeAlertScheduler } from './createFakeAlertScheduler.js';
import { createFakeNotificationService } from './createFakeNotificationService.js';

/** Returns the two notification services, connected so that a fired alert reaches the tray. */
export function createFakeNotificationSystem({ clock, platform = 'android' }) {
  const notifications = createFakeNotificationService({ clock, platform });
  const alertScheduler = createFakeAlertScheduler({
    clock,
    platform,
    onFired: notifications.deliverAlert,
  });
  return { alertScheduler, notifications };
}
