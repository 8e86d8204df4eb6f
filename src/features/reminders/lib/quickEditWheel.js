// In quick edit the wheel shows the next occurrence, not `startAt`. Their times of day differ only
// in an hourly series. `reminder` is undefined in quick add.
import {
  addLocalMinutes,
  getMinuteNumber,
  MINUTES_PER_DAY,
} from '../../../shared/lib/localDateTime.js';
import { getDisplayedOccurrence } from './nextAlert.js';

export function convertStartToWheelValue(startAt, reminder) {
  if (reminder?.repeat?.kind !== 'hourly') return startAt;
  const shiftMinutes = getMinuteNumber(startAt) - getMinuteNumber(reminder.startAt);
  return addLocalMinutes(getDisplayedOccurrence(reminder), shiftMinutes);
}

/** Shifts an hourly series by at most half a day, so that 23:00 to 00:30 is 90 minutes later. */
export function convertWheelValueToStart(wheelValue, reminder) {
  if (reminder?.repeat?.kind !== 'hourly') return wheelValue;
  const difference =
    getMinuteNumber(wheelValue) - getMinuteNumber(getDisplayedOccurrence(reminder));
  const shiftMinutes = difference - Math.round(difference / MINUTES_PER_DAY) * MINUTES_PER_DAY;
  return addLocalMinutes(reminder.startAt, shiftMinutes);
}
