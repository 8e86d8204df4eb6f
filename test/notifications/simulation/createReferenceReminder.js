import { listReferenceAlertTimes, shiftDateTime } from './referenceSchedule.js';

// Longer than any run of consecutive faults, so that `planHistory` holds every stale alert.
const PLANNED_MINUTES = 10 * 1440;
const KINDS_BY_PRECEDENCE = ['occurrence', 'advance', 'snooze'];

const convertToInstant = (localDateTime) => new Date(localDateTime).toISOString();
const getInstantKey = ({ kind, fireAt }) => `${kind} ${fireAt}`;
const getTimeKey = ({ occurrence, localFireAt }) => `${occurrence} ${localFireAt}`;

/** Returns whether `alert` rings instead of `otherAlert`, given that both belong to one reminder. */
export function hasPrecedence(alert, otherAlert) {
  return (
    alert.fireAt === otherAlert.fireAt &&
    KINDS_BY_PRECEDENCE.indexOf(alert.kind) < KINDS_BY_PRECEDENCE.indexOf(otherAlert.kind)
  );
}

/** An optional alert may not exist, so the other alert at its instant stays due. */
function keepOnePerInstant(alerts) {
  const isFirstOfKind = (alert) =>
    alerts.find(({ kind, fireAt }) => kind === alert.kind && fireAt === alert.fireAt) === alert;
  const isSuperseded = (alert) =>
    alerts.some((otherAlert) => !otherAlert.isOptional && hasPrecedence(otherAlert, alert));
  return alerts.filter((alert) => isFirstOfKind(alert) && !isSuperseded(alert));
}

/** Models when one reminder should ring, with no window, database or scheduler. */
export function createReferenceReminder(id, draft) {
  const wasDeliveredByKey = new Map();
  const planHistory = new Map();
  let alertTimes = listReferenceAlertTimes(draft);
  let plannedAlerts = [];
  let hadPreviousFault = false;

  function listUpcomingAlerts({ localDateTime }) {
    const untilDateTime = shiftDateTime(localDateTime, PLANNED_MINUTES);
    return alertTimes
      .filter(({ localFireAt }) => localFireAt > localDateTime && localFireAt < untilDateTime)
      .filter(({ occurrence }) => !reminder.skippedOccurrences.has(occurrence))
      .map((time) => ({ ...time, fireAt: convertToInstant(time.localFireAt) }));
  }

  // A fault may have kept the previous plan from reaching the OS.
  function listJumpedAlerts({ localDateTime }) {
    return plannedAlerts
      .filter(({ kind, localFireAt }) => kind !== 'snooze' && localFireAt <= localDateTime)
      .filter(
        ({ kind, fireAt, occurrence }) =>
          kind === 'occurrence' || fireAt < convertToInstant(occurrence),
      )
      .map((alert) => ({ ...alert, isOptional: alert.isOptional || hadPreviousFault }));
  }

  const reminder = {
    id,
    isPaused: false,
    snoozedUntil: null,
    skippedOccurrences: new Set(),

    changeSchedule(nextDraft) {
      alertTimes = listReferenceAlertTimes(nextDraft);
      plannedAlerts = [];
      reminder.snoozedUntil = null;
      reminder.skippedOccurrences.clear();
    },

    findNextOccurrence: ({ localDateTime }) =>
      alertTimes.find(({ occurrence }) => occurrence > localDateTime)?.occurrence,

    /** Returns the alerts due after `now`, in the current zone. */
    planAlerts(now, hadFault) {
      const unfiredAlerts = keepOnePerInstant(listUpcomingAlerts(now))
        .concat(listJumpedAlerts(now))
        .filter((alert) => !wasDeliveredByKey.get(getTimeKey(alert)))
        // A missed alert whose local time comes again after travel may ring or not.
        .map((alert) => ({ ...alert, isOptional: alert.isOptional || reminder.wasMissed(alert) }))
        .concat(reminder.snoozedUntil ? [{ kind: 'snooze', fireAt: reminder.snoozedUntil }] : [])
        .filter(({ fireAt }) => !reminder.isPaused && fireAt > now.instant);
      plannedAlerts = keepOnePerInstant(unfiredAlerts);
      hadPreviousFault = hadFault;
      for (const alert of plannedAlerts) planHistory.set(getInstantKey(alert), alert);
      return plannedAlerts.map((alert) => ({ ...alert, reminderId: id }));
    },

    /** Searches every plan so far, including those made in other zones. */
    findPlannedAlert: (firedAlert) => planHistory.get(getInstantKey(firedAlert)),

    wasMissed: (alert) => wasDeliveredByKey.get(getTimeKey(alert)) === false,

    recordOutcome(alert, wasDelivered) {
      wasDeliveredByKey.set(getTimeKey(alert), wasDelivered);
    },
  };
  return reminder;
}
