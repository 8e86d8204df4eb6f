import { addInstantMinutes } from '../../src/shared/lib/instant.js';
import { MINUTES_PER_DAY } from '../../src/shared/lib/localDateTime.js';
import { createTestDevice } from './support/createTestDevice.js';

const getNotificationId = ({ notificationId }) => notificationId;

test('a tray that the user never clears holds the newest 16 alerts', async () => {
  const device = await createTestDevice({ platform: 'android' });
  await device.fillWindow();
  device.killApp();

  for (let dayIndex = 0; dayIndex < 7; dayIndex += 1) {
    await device.advanceToInstant(addInstantMinutes(device.clock.getInstant(), MINUTES_PER_DAY));
    await device.runBackgroundTask();
  }

  expect(device.firedAlerts).toHaveLength(35);
  expect(device.notifications.listDelivered().map(getNotificationId)).toEqual(
    device.firedAlerts.slice(-16).map(getNotificationId),
  );
});
