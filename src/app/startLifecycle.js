import { getMinuteNumber } from '../shared/lib/localDateTime.js';

function hasClockJumped(previousNow, now) {
  const elapsedMinutes =
    getMinuteNumber(now.localDateTime) - getMinuteNumber(previousNow.localDateTime);
  return now.timeZone !== previousNow.timeZone || elapsedMinutes < 0 || elapsedMinutes > 1;
}

/** Keeps time labels, statuses and alerts current while the UI runs. Returns a stop function. */
export function startLifecycle({ services, alerts, clockStore, reminderStore }) {
  function handleForeground() {
    clockStore.getState().refreshNow();
    alerts.refreshPermission();
    alerts.reconcileAlerts();
  }

  function handleMinuteTick() {
    const previousNow = clockStore.getState().now;
    clockStore.getState().refreshNow();
    const { now } = clockStore.getState();
    const hasDueReminder = reminderStore
      .getState()
      .reminders.some(({ nextFireAt }) => nextFireAt !== null && nextFireAt <= now.localDateTime);
    if (hasDueReminder || hasClockJumped(previousNow, now)) alerts.reconcileAlerts();
  }

  handleForeground();
  const removeForegroundListener = services.appState.addForegroundListener(handleForeground);
  const removeMinuteListener = services.clock.addMinuteListener(handleMinuteTick);
  return () => {
    removeForegroundListener();
    removeMinuteListener();
  };
}
