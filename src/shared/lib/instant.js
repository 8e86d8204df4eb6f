// An instant is ISO text in UTC (`2027-01-08T10:50:00.000Z`), so `<` and `>` compare two.
// Every conversion between local time and instants is here, and uses the device's own zone rules.
import dayjs from 'dayjs';

const CACHE_EVICTION_START = '2030-01-01T00:00:00.000Z';
const CACHE_EVICTION_READ_COUNT = 64;
const CACHE_EVICTION_STEP_HOURS = 40 * 24;

/** A time skipped by DST is shifted by the gap; a repeated time maps to its first instant. */
export function convertToInstant(localDateTime) {
  return dayjs(localDateTime).toISOString();
}

export function convertToLocalDateTime(instant) {
  return dayjs(instant).format('YYYY-MM-DDTHH:mm');
}

export function addInstantMinutes(instant, minuteCount) {
  return dayjs(instant).add(minuteCount, 'minute').toISOString();
}

export function isValidInstant(text) {
  const instant = dayjs(text);
  return instant.isValid() && instant.toISOString() === text;
}

/**
 * Hermes caches UTC offsets and keeps them when the device's zone changes
 * (https://github.com/facebook/hermes/issues/1751). Reading enough distant offsets evicts them.
 */
export function resetTimeZoneCache() {
  for (let index = 0; index < CACHE_EVICTION_READ_COUNT; index += 1) {
    dayjs(CACHE_EVICTION_START)
      .add(index * CACHE_EVICTION_STEP_HOURS, 'hour')
      .utcOffset();
  }
}
