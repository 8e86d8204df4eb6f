import { findOverdueAlert } from '../../../src/notifications/lib/acknowledgement.js';
import { selectRemindersByIds } from '../../../src/shared/database/reminderRepository.js';
import { alerts as alertStrings } from '../../../src/shared/i18n/fa/alerts.js';
import { readClock } from '../../../src/shared/lib/clock.js';
import { createTestDevice } from '../support/createTestDevice.js';
import { injectFaults, SCHEDULER_METHODS } from '../support/injectFaults.js';
import { createRandom } from './createRandom.js';
import { hasPrecedence } from './createReferenceReminder.js';
import { addReminder, changeTimeZone, forceStopApp, SYSTEM_EVENTS, USER_EVENTS } from './events.js';
import { shiftInstant } from './referenceSchedule.js';

const MAX_INTERVAL_MINUTES = 40 * 60;
// Longer than the largest zone difference: the reference does not model answering an alert early.
const MIN_TRAVEL_INTERVAL_MINUTES = 10 * 60;

/** Resolves to whether the event left a fault behind. */
async function runEvent(event, { device, references, random }) {
  const failingMethods = random.drawBoolean(0.2) ? [random.drawItem(SCHEDULER_METHODS)] : [];
  const faults = injectFaults(device.alertScheduler, failingMethods, () => random.drawBoolean(0.5));
  if (USER_EVENTS.includes(event)) await device.startApp();
  await event({ device, references, random, reference: random.drawItem([...references.values()]) });
  device.moveToBackground();
  faults.restoreMethods();
  return event === forceStopApp || faults.getFailureCount() > 0;
}

/** The user opens the app after a random interval, or when an alert asks them to. */
function drawNextEventInstant(event, { device, random }) {
  const minMinutes = event === changeTimeZone ? MIN_TRAVEL_INTERVAL_MINUTES : 1;
  const maxMinutes = random.drawBoolean(0.2) ? minMinutes + 30 : MAX_INTERVAL_MINUTES;
  const instant = shiftInstant(
    device.clock.getInstant(),
    random.drawInteger(minMinutes, maxMinutes),
  );
  const notice = device.alertScheduler
    .listArmed()
    .find(({ body }) => body.includes(alertStrings.refillNotice));
  return notice && notice.fireAt < instant ? notice.fireAt : instant;
}

async function checkOverdue({ connection, clock }, reminderId) {
  const [reminder] = await selectRemindersByIds(connection, [reminderId]);
  return findOverdueAlert(reminder, readClock(clock)) !== null;
}

function includesAlert(alerts, { reminderId, kind, fireAt }) {
  return alerts.some(
    (alert) => alert.reminderId === reminderId && alert.kind === kind && alert.fireAt === fireAt,
  );
}

function includesSupersedingAlert(alerts, dueAlert) {
  return alerts.some(
    (alert) => alert.reminderId === dueAlert.reminderId && hasPrecedence(alert, dueAlert),
  );
}

/** Lets time pass until `endInstant`, and adds what was due and what fired to `log`. */
async function runInterval({ endInstant, hadFault }, { device, references, log }) {
  const now = readClock(device.clock);
  const dueAlerts = [...references.values()]
    .flatMap((reference) => reference.planAlerts(now, hadFault))
    .filter(({ fireAt }) => fireAt <= endInstant);
  await device.advanceToInstant(endInstant);
  const firedAlerts = device.firedAlerts.splice(0);
  const validAlerts = [];

  for (const alert of firedAlerts) {
    const reference = references.get(alert.reminderId);
    const isPausedOrDeleted = reference?.isPaused ?? true;
    const isExpected = includesAlert(dueAlerts, alert);
    // A fault can leave an alert at its instant in the previous zone, so it rings early or late.
    const staleAlert = isExpected ? undefined : reference?.findPlannedAlert(alert);
    const isDelayed = staleAlert !== undefined && reference.wasMissed(staleAlert);
    if (staleAlert) reference.recordOutcome(staleAlert, true);
    if (isExpected || isDelayed) validAlerts.push(alert);
    log.firedAlerts.push({ ...alert, hadFault, isPausedOrDeleted, isExpected, isDelayed });
  }
  for (const alert of dueAlerts) {
    // After a fault, only what fired shows whether an occurrence from another zone held the instant.
    if (includesSupersedingAlert(validAlerts, alert)) continue;
    const wasDelivered = includesAlert(firedAlerts, alert);
    references.get(alert.reminderId).recordOutcome(alert, wasDelivered);
    if (wasDelivered || alert.isOptional) continue;
    const isOverdue = await checkOverdue(device, alert.reminderId);
    log.missedAlerts.push({ ...alert, hadFault, isOverdue });
  }
}

/** Alternates random events with intervals in which the app does not run. Resolves to the log. */
export async function runSimulation({ seed, reminderCount, dayCount }) {
  const device = await createTestDevice();
  const random = createRandom(seed);
  const { crashReports } = device;
  const log = { firedAlerts: [], missedAlerts: [], pendingCounts: [], crashReports };
  const context = { device, references: new Map(), random, log };
  while (context.references.size < reminderCount) await addReminder(context);

  const finalInstant = shiftInstant(device.clock.getInstant(), dayCount * 1440);
  while (device.clock.getInstant() < finalInstant) {
    const event = random.drawItem([...USER_EVENTS, ...SYSTEM_EVENTS]);
    const hadFault = await runEvent(event, context);
    log.pendingCounts.push(device.alertScheduler.listScheduled().length);
    await runInterval({ endInstant: drawNextEventInstant(event, context), hadFault }, context);
  }
  return log;
}
