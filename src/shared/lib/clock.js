import { convertToLocalDateTime } from './instant.js';

/** Returns one consistent reading of the clock service: `{ timeZone, instant, localDateTime }`. */
export function readClock(clock) {
  // Read first: on a zone change, `getTimeZone` resets the offsets that the conversion uses.
  const timeZone = clock.getTimeZone();
  const instant = clock.getInstant();
  return { timeZone, instant, localDateTime: convertToLocalDateTime(instant) };
}
