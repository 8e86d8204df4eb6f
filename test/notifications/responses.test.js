import { createRange } from '../../src/shared/lib/collections.js';
import { convertToInstant } from '../../src/shared/lib/instant.js';
import { DAILY } from '../support/builders.js';
import { createTestDevice } from './support/createTestDevice.js';

describe.each(['android', 'ios'])('on %s', (platform) => {
  let device;
  let id;

  beforeEach(async () => {
    device = await createTestDevice({ platform });
  });

  describe('a one-off that rang at 17:00', () => {
    const buildResponse = (action) => ({ ...device.firedAlerts[0], action });

    beforeEach(async () => {
      id = await device.addReminder({ startAt: '2027-01-08T17:00' });
      await device.advanceTo('2027-01-08T17:00');
    });

    test('rings at 17:10 when snoozed, though the app opened at 17:03', async () => {
      await device.respondToLastAlert('snooze');
      await device.advanceTo('2027-01-08T17:03');
      await device.restartApp();
      await device.advanceTo('2027-01-08T18:00');

      expect(device.listFiredTimes()).toEqual(['2027-01-08T17:00', '2027-01-08T17:10']);
    });

    test('counts its snooze from the tap', async () => {
      await device.advanceTo('2027-01-08T17:25');
      await device.respondToLastAlert('snooze');

      expect(device.listPendingTimes()).toEqual(['2027-01-08T17:35']);
    });

    test('ignores a replayed snooze, even in a new process', async () => {
      await device.respondToLastAlert('snooze');
      await device.advanceTo('2027-01-08T17:05');
      await device.restartApp();
      await device.runtime.alerts.handleResponse(buildResponse('snooze'));

      expect(device.listPendingTimes()).toEqual(['2027-01-08T17:10']);
    });

    test('can be snoozed after its row is pruned', async () => {
      await device.advanceTo('2027-02-01T10:00');
      await device.restartApp();
      await device.respondToLastAlert('snooze');

      expect(device.listPendingTimes()).toEqual(['2027-02-01T10:10']);
    });

    test('is snoozed by a process that has no screens', async () => {
      device.killApp();
      await device.respondToLastAlert('snooze');
      device.startHeadless();
      device.runtime.alerts.startHeadlessListening();
      await device.runtime.alerts.waitUntilIdle();

      expect(device.listPendingTimes()).toEqual(['2027-01-08T17:10']);
    });

    test('keeps only its latest snooze', async () => {
      await device.respondToLastAlert('snooze');
      await device.runAction('snoozeReminder', id, convertToInstant('2027-01-08T18:00'));

      expect(device.listPendingTimes()).toEqual(['2027-01-08T18:00']);
    });

    test.each(['deleteReminder', 'pauseReminder'])('loses its snooze on %s', async (actionName) => {
      await device.respondToLastAlert('snooze');
      await device.runAction(actionName, id);

      expect(device.listPendingTimes()).toEqual([]);
    });

    test('loses its snooze on a schedule change', async () => {
      await device.respondToLastAlert('snooze');
      await device.editReminder(id, { startAt: '2027-01-08T20:00' });

      expect(device.listPendingTimes()).toEqual(['2027-01-08T20:00']);
    });

    test('is overdue until answered', () => {
      expect(device.findOverdue(id)).toEqual({ kind: 'occurrence', dueAt: '2027-01-08T17:00' });
    });

    test.each(['open', 'snooze', 'done'])('is answered and dismissed by %s', async (action) => {
      await device.respondToLastAlert(action);

      expect(device.findOverdue(id)).toBeNull();
      expect(device.notifications.listDelivered()).toEqual([]);
    });

    test('is answered and dismissed by Done inside the app', async () => {
      await device.runAction('acknowledgeReminders', [id]);

      expect(device.findOverdue(id)).toBeNull();
      expect(device.notifications.listDelivered()).toEqual([]);
    });

    test('is not overdue while paused', async () => {
      await device.runAction('pauseReminder', id);

      expect(device.findOverdue(id)).toBeNull();
    });

    test('is overdue again when its snooze rings', async () => {
      await device.respondToLastAlert('snooze');
      await device.advanceTo('2027-01-08T17:30');

      expect(device.findOverdue(id)).toEqual({ kind: 'snooze', dueAt: '2027-01-08T17:10' });
    });

    test('is answered by Done on its snooze', async () => {
      await device.respondToLastAlert('snooze');
      await device.advanceTo('2027-01-08T17:30');
      await device.respondToLastAlert('done');

      expect(device.findOverdue(id)).toBeNull();
    });

    test('opens once when a tap arrives three times', async () => {
      await Promise.all(
        Array(3).fill(buildResponse('open')).map(device.runtime.alerts.handleResponse),
      );

      expect(device.openedReminderIds).toEqual([id]);
    });

    test('opens from a cold start once the screens listen', async () => {
      device.killApp();
      await device.respondToLastAlert('open');
      device.startHeadless();
      device.runtime.alerts.startHeadlessListening();
      await device.runtime.alerts.waitUntilIdle();
      await device.startApp();

      expect(device.openedReminderIds).toEqual([id]);
      expect(device.notifications.getLastResponse()).toBeNull();
    });

    test('opens the list once if it was deleted before the tap', async () => {
      await device.runAction('deleteReminder', id);
      await device.runtime.alerts.handleResponse(buildResponse('open'));
      await device.runtime.alerts.handleResponse(buildResponse('open'));

      expect(device.openedReminderIds).toEqual([null]);
    });
  });

  describe('a daily reminder that rang on two days', () => {
    beforeEach(async () => {
      id = await device.addReminder({ startAt: '2027-01-09T09:00', repeat: DAILY });
      await device.advanceTo('2027-01-10T09:05');
    });

    test('stays overdue after Done on the first alert', async () => {
      await device.notifications.respondToAlert(device.firedAlerts[0].notificationId, 'done');

      expect(device.findOverdue(id)).toEqual({ kind: 'occurrence', dueAt: '2027-01-10T09:00' });
    });

    test('leaves the tray after Done on the second alert', async () => {
      await device.respondToLastAlert('done');

      expect(device.notifications.listDelivered()).toEqual([]);
    });

    test('keeps a later snooze after Done on the first alert', async () => {
      await device.respondToLastAlert('snooze');
      await device.runtime.alerts.handleResponse({ ...device.firedAlerts[0], action: 'done' });

      expect(device.listPendingTimes()[0]).toBe('2027-01-10T09:15');
    });

    test('rings once when snoozed until its next occurrence', async () => {
      await device.runAction('snoozeReminder', id, convertToInstant('2027-01-11T09:00'));

      expect(device.listPendingTimes().slice(0, 2)).toEqual([
        '2027-01-11T09:00',
        '2027-01-12T09:00',
      ]);
    });

    test('is not overdue after a pause and a resume', async () => {
      await device.runAction('pauseReminder', id);
      await device.runAction('resumeReminder', id);

      expect(device.findOverdue(id)).toBeNull();
    });
  });

  test('six snoozes over a full window all ring', async () => {
    await device.fillWindow();
    await Promise.all(
      createRange(1, 6).map(() => device.addReminder({ startAt: '2027-01-08T17:00' })),
    );
    await device.advanceTo('2027-01-08T17:00');
    for (const { notificationId } of device.notifications.listDelivered()) {
      await device.notifications.respondToAlert(notificationId, 'snooze');
    }
    await device.advanceTo('2027-01-08T18:00');

    expect(device.listFiredTimes().slice(6)).toEqual(Array(6).fill('2027-01-08T17:10'));
    expect(device.crashReports).toEqual([]);
  });

  test('Done refills the window in a process that has no screens', async () => {
    await device.fillWindow();
    device.killApp();
    await device.advanceTo('2027-01-12T13:00');
    device.startHeadless();
    device.runtime.alerts.startHeadlessListening();
    await device.respondToLastAlert('done');

    expect(device.listPendingTimes()).toHaveLength(60);
  });
});
