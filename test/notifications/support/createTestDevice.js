import { createRuntime } from '../../../src/app/createRuntime.js';
import { loadStores } from '../../../src/app/loadStores.js';
import { extractDraft } from '../../../src/features/reminders/lib/draft.js';
import { findOverdueAlert } from '../../../src/notifications/lib/acknowledgement.js';
import { readClock } from '../../../src/shared/lib/clock.js';
import { convertToInstant, convertToLocalDateTime } from '../../../src/shared/lib/instant.js';
import { buildDraft, DAILY } from '../../support/builders.js';
import { createTestServices } from '../../support/createTestServices.js';

/**
 * Runs the real stores, SQLite and alert manager on a fake OS, with the app started. The database
 * and the OS outlive `killApp`. Times are local date-times in the current zone.
 */
export async function createTestDevice({ platform = 'android', isGranted = true } = {}) {
  const services = await createTestServices({ platform });
  const { alertScheduler, clock, notifications } = services;
  notifications.setPermission({ isGranted, canAskAgain: true });
  let stopListening = null;

  const device = {
    ...services,
    connection: await services.openDatabase(),
    runtime: null,
    openedReminderIds: [],
    /** Every alert that has fired, with the local date-time `firedAt`. */
    firedAlerts: [],

    getStore: () => device.runtime.reminderStore.getState(),
    getStatus: () => device.runtime.alerts.statusStore.getState(),
    getReminder: (reminderId) => device.getStore().reminders.find(({ id }) => id === reminderId),
    findOverdue: (reminderId) => findOverdueAlert(device.getReminder(reminderId), readClock(clock)),
    listFiredTimes: () => device.firedAlerts.map(({ firedAt }) => firedAt),
    listPendingTimes: () =>
      alertScheduler.listScheduled().map(({ fireAt }) => convertToLocalDateTime(fireAt)),
    reconcileAlerts: () => device.runtime.alerts.reconcileAlerts(),

    /** The process lives on, but is not told when an alert fires. */
    moveToBackground: () => stopListening(),

    killApp() {
      notifications.endProcess();
      device.runtime = null;
    },

    /** Starts a process with no screens, as the OS does for a background task. */
    startHeadless() {
      device.runtime = createRuntime(services);
    },

    async startApp() {
      if (!device.runtime) device.startHeadless();
      const { alerts } = device.runtime;
      await loadStores(device.runtime);
      stopListening?.();
      stopListening = alerts.startListening({
        onOpenReminder: (id) => device.openedReminderIds.push(id),
      });
      alerts.refreshPermission();
      alerts.reconcileAlerts();
      await alerts.waitUntilIdle();
    },

    async runBackgroundTask() {
      if (!device.runtime) device.startHeadless();
      await device.reconcileAlerts();
    },

    async restartApp() {
      device.killApp();
      await device.startApp();
    },

    /** Runs a store action, and waits for the alert work that it starts. */
    async runAction(actionName, ...parameters) {
      const result = await device.getStore()[actionName](...parameters);
      await device.runtime.alerts.waitUntilIdle();
      return result;
    },

    async saveDraft(draft, reminderId) {
      const { reminder, errors } = await device.runAction('saveDraft', draft, reminderId);
      if (errors) throw new Error(`Invalid draft: ${JSON.stringify(errors)}`);
      return reminder.id;
    },

    addReminder: (fields) => device.saveDraft(buildDraft(fields)),

    editReminder: (reminderId, changes) =>
      device.saveDraft({ ...extractDraft(device.getReminder(reminderId)), ...changes }, reminderId),

    /** Adds five daily reminders, hourly from 08:00 to 12:00, starting on 9 January 2027. */
    async fillWindow() {
      for (const hour of ['08', '09', '10', '11', '12']) {
        await device.addReminder({ startAt: `2027-01-09T${hour}:00`, repeat: DAILY });
      }
    },

    /** Sets the clock without firing anything. */
    setTime: (localDateTime) => clock.setInstant(convertToInstant(localDateTime)),

    /** Moves the clock forward, firing each armed alert at its time. */
    async advanceToInstant(instant) {
      let [alert] = alertScheduler.listArmed();
      while (alert && alert.fireAt <= instant) {
        if (alert.fireAt > clock.getInstant()) await clock.setInstant(alert.fireAt);
        device.firedAlerts.push({ ...alert, firedAt: convertToLocalDateTime(clock.getInstant()) });
        await alertScheduler.fire(alert.notificationId);
        [alert] = alertScheduler.listArmed();
      }
      await clock.setInstant(instant);
    },

    advanceTo: (localDateTime) => device.advanceToInstant(convertToInstant(localDateTime)),

    respondToLastAlert: (action) =>
      notifications.respondToAlert(device.firedAlerts.at(-1).notificationId, action),

    /** Resolves to the schedule and cancel calls that `performAction` causes. */
    async recordCalls(performAction) {
      const startIndex = alertScheduler.calls.length;
      await performAction();
      return alertScheduler.calls.slice(startIndex);
    },
  };

  await device.startApp();
  return device;
}
