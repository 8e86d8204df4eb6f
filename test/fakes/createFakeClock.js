import { createEmitter } from './createEmitter.js';

/** A clock that stands still until `setInstant`. Its zone is that of the JavaScript engine. */
export function createFakeClock(initialInstant) {
  const minuteEvents = createEmitter();
  let instant = initialInstant;
  return {
    getInstant: () => instant,
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    addMinuteListener: minuteEvents.addListener,

    setInstant(nextInstant) {
      instant = nextInstant;
      return minuteEvents.emitEvent();
    },
  };
}
