import { getCalendars } from 'expo-localization';
import { resetTimeZoneCache } from '../../shared/lib/instant.js';

const MINUTE_MS = 60_000;

// No zone change event is dependable on both platforms, so this queries the OS on every call.
function readDeviceTimeZone() {
  return getCalendars()[0].timeZone;
}

function addMinuteListener(listener) {
  let timeoutId;

  // Each delay is computed from the clock, so a late or suspended timer causes no drift.
  function scheduleTick() {
    const delayMs = MINUTE_MS - (Date.now() % MINUTE_MS);
    timeoutId = setTimeout(() => {
      scheduleTick();
      listener();
    }, delayMs);
  }

  scheduleTick();
  return () => clearTimeout(timeoutId);
}

export function createClockService() {
  let previousTimeZone = readDeviceTimeZone();
  return {
    getInstant: () => new Date().toISOString(),
    getTimeZone() {
      const timeZone = readDeviceTimeZone();
      if (timeZone !== previousTimeZone) resetTimeZoneCache();
      previousTimeZone = timeZone;
      return timeZone;
    },
    addMinuteListener,
  };
}
