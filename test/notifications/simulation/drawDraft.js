import { buildDraft } from '../../support/builders.js';
import { findDay, shiftDateTime } from './referenceSchedule.js';

const ADVANCE_CHOICES = [[], [], [], [90], [1440], [120, 1440, 4320], [43200]];

function drawRepeat({ drawInteger, drawItem }) {
  const interval = drawInteger(1, 3);
  return drawItem([
    null,
    { kind: 'hourly', interval: drawItem([5, 8, 12, 36]) },
    { kind: 'daily', interval },
    { kind: 'weekly', interval },
    { kind: 'weekdaysWeekly', interval, weekdays: drawItem([[0, 2, 4], [1, 3, 5], [6]]) },
    { kind: 'monthly', interval },
    { kind: 'monthly', interval, monthDay: 'last' },
    {
      kind: 'nthWeekdayMonthly',
      interval,
      ordinal: drawItem([1, 2, 3, 4, 'last']),
      weekday: drawInteger(0, 6),
    },
    { kind: 'yearly', interval: 1 },
  ]);
}

/** Returns a random valid draft. Only a schedule with no end may start before `now`. */
export function drawDraft(random, now) {
  const repeat = drawRepeat(random);
  const endKind = repeat && random.drawItem(['never', 'never', 'date', 'count']);
  const minOffset = endKind === 'never' ? -30 * 1440 : 1;
  const startAt = shiftDateTime(now.localDateTime, random.drawInteger(minOffset, 5 * 1440));
  const endDay = findDay(shiftDateTime(startAt, random.drawInteger(100, 105) * 1440));
  return buildDraft({
    startAt,
    repeat,
    endDate: endKind === 'date' ? endDay.jalaliDate : null,
    occurrenceLimit: endKind === 'count' ? random.drawInteger(1, 36) : null,
    advanceMinutes: random.drawItem(ADVANCE_CHOICES),
  });
}
