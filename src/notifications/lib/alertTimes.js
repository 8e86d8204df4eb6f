import { listOccurrences } from '../../features/recurrence/lib/occurrences.js';
import {
  addLocalMinutes,
  convertMinuteNumberToDateTime,
  getMinuteNumber,
} from '../../shared/lib/localDateTime.js';

/** Maps each advance offset to the reminders that use it. Offset 0 is the occurrence itself. */
function groupByOffset(reminders) {
  const remindersByOffset = new Map([[0, reminders]]);
  for (const reminder of reminders) {
    for (const offset of reminder.advanceMinutes) {
      if (!remindersByOffset.has(offset)) remindersByOffset.set(offset, []);
      remindersByOffset.get(offset).push(reminder);
    }
  }
  return remindersByOffset;
}

function selectSoonest(alertTimes, maxCount) {
  return alertTimes
    .sort((first, second) => first.minuteNumber - second.minuteNumber)
    .slice(0, maxCount);
}

/**
 * Returns the `maxCount` soonest wall-clock times after `afterDateTime` at which `reminders` ring,
 * as `{ reminderId, occurrence, offset, minuteNumber }`. Once `maxCount` times are known, the last
 * of them bounds every later search, so most reminders cost one lookup per offset.
 */
export function listSoonestAlertTimes(reminders, { afterDateTime, maxCount }) {
  let alertTimes = [];
  let boundMinute = null;

  const buildSearchRange = (offset) => ({
    afterDateTime: addLocalMinutes(afterDateTime, offset),
    untilDateTime:
      boundMinute === null ? null : convertMinuteNumberToDateTime(boundMinute + offset - 1),
    maxCount,
  });

  for (const [offset, offsetReminders] of groupByOffset(reminders)) {
    let searchRange = buildSearchRange(offset);
    for (const reminder of offsetReminders) {
      for (const occurrence of listOccurrences(reminder, searchRange)) {
        const minuteNumber = getMinuteNumber(occurrence) - offset;
        alertTimes.push({ reminderId: reminder.id, occurrence, offset, minuteNumber });
      }
      if (alertTimes.length >= 2 * maxCount) {
        alertTimes = selectSoonest(alertTimes, maxCount);
        boundMinute = alertTimes.at(-1).minuteNumber;
        searchRange = buildSearchRange(offset);
      }
    }
  }
  return selectSoonest(alertTimes, maxCount);
}
