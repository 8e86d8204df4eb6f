import { createFakeClock } from '../test/fakes/createFakeClock.js';

const MINUTE_MS = 60_000;

/** A clock that can be set. It runs in real time, or stands still if `fixedInstant` is given. */
export function createDevClock(fixedInstant) {
  if (fixedInstant) return createFakeClock(fixedInstant);

  let offsetMs = 0;
  const getInstant = () => new Date(Date.now() + offsetMs).toISOString();
  const tickingClock = createFakeClock(getInstant());
  const getMinute = (instant) => Math.floor(Date.parse(instant) / MINUTE_MS);

  function emitMinuteTick() {
    const hasMinuteChanged = getMinute(getInstant()) !== getMinute(tickingClock.getInstant());
    if (hasMinuteChanged) tickingClock.setInstant(getInstant());
  }

  setInterval(emitMinuteTick, 1000);
  return {
    ...tickingClock,
    getInstant,
    setInstant(instant) {
      offsetMs = Date.parse(instant) - Date.now();
      emitMinuteTick();
    },
  };
}
