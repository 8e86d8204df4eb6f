// Each event acts on `device`, and makes the same change to the reference reminders in `references`.
// `reference` is the one that this event was drawn for.
import { readClock } from '../../../src/shared/lib/clock.js';
import { createReferenceReminder } from './createReferenceReminder.js';
import { drawDraft } from './drawDraft.js';
import { shiftInstant } from './referenceSchedule.js';

const TIME_ZONES = ['Asia/Tehran', 'Europe/Berlin', 'America/Toronto', 'Asia/Dubai'];

export async function addReminder({ device, references, random }) {
  const draft = drawDraft(random, readClock(device.clock));
  const id = await device.saveDraft(draft);
  references.set(id, createReferenceReminder(id, draft));
}

async function replaceReminder({ device, references, reference, random }) {
  await device.runAction('deleteReminder', reference.id);
  references.delete(reference.id);
  await addReminder({ device, references, random });
}

async function changeSchedule({ device, reference, random }) {
  const draft = drawDraft(random, readClock(device.clock));
  await device.saveDraft(draft, reference.id);
  reference.changeSchedule(draft);
}

async function changeNote({ device, reference, random }) {
  await device.editReminder(reference.id, { note: `یادداشت ${random.drawInteger(1, 999)}` });
}

async function togglePause({ device, reference }) {
  await device.runAction(reference.isPaused ? 'resumeReminder' : 'pauseReminder', reference.id);
  reference.isPaused = !reference.isPaused;
  reference.snoozedUntil = null;
}

async function toggleSkip({ device, reference }) {
  const occurrence = reference.findNextOccurrence(readClock(device.clock));
  if (!occurrence) return;
  const wasSkipped = reference.skippedOccurrences.delete(occurrence);
  if (!wasSkipped) reference.skippedOccurrences.add(occurrence);
  await device.runAction(
    wasSkipped ? 'restoreOccurrence' : 'skipOccurrence',
    reference.id,
    occurrence,
  );
}

async function snoozeOverdueReminders({ device, references, random }) {
  const overdueReferences = [...references.values()].filter(({ id }) => device.findOverdue(id));
  for (const reference of overdueReferences.slice(0, random.drawInteger(1, 7))) {
    reference.snoozedUntil = shiftInstant(
      device.clock.getInstant(),
      random.drawItem([10, 60, 1440]),
    );
    await device.runAction('snoozeReminder', reference.id, reference.snoozedUntil);
  }
}

async function respondToNotification({ device, references, random }) {
  const alert = device.notifications.listDelivered().at(-1);
  if (!alert) return;
  const action = random.drawItem(['open', 'snooze', 'done']);
  await device.notifications.respondToAlert(alert.notificationId, action);
  if (action === 'snooze') {
    references.get(alert.reminderId).snoozedUntil = shiftInstant(device.clock.getInstant(), 10);
  }
}

async function runBackgroundTask({ device }) {
  await device.runBackgroundTask();
}

async function restartApp({ device }) {
  await device.restartApp();
}

export async function forceStopApp({ device }) {
  device.killApp();
  device.alertScheduler.wipeAlarms();
}

export async function changeTimeZone({ device, random }) {
  globalThis.setTimeZone(random.drawItem(TIME_ZONES));
  await device.runBackgroundTask();
}

/** These need the app to be open. */
export const USER_EVENTS = [
  replaceReminder,
  changeSchedule,
  changeNote,
  togglePause,
  toggleSkip,
  snoozeOverdueReminders,
  respondToNotification,
];

export const SYSTEM_EVENTS = [runBackgroundTask, restartApp, forceStopApp, changeTimeZone];
