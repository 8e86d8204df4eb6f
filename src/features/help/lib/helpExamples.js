import { findWeekdayOnOrAfter, THURSDAY } from '../../../shared/lib/dayNumber.js';
import { convertDayNumberToJalali, convertJalaliToDayNumber } from '../../../shared/lib/jalali.js';
import {
  buildLocalDateTime,
  getDayNumber,
  MINUTES_PER_DAY,
} from '../../../shared/lib/localDateTime.js';
import { getDefaultTimeOfDay } from '../../../shared/lib/settingsSchema.js';

const MONTHLY = { kind: 'monthly', interval: 1 };
const YEARLY = { kind: 'yearly', interval: 1 };

function findMonthDayOnOrAfter(dayNumber, monthDay) {
  let candidate = dayNumber;
  while (convertDayNumberToJalali(candidate).day !== monthDay) candidate += 1;
  return candidate;
}

// Draft fields by help section. `findStartDay` maps tomorrow's day number to the start's.
const EXAMPLES = {
  hourly: { repeat: { kind: 'hourly', interval: 8 }, occurrenceLimit: 21 },
  daily: { repeat: { kind: 'daily', interval: 3 } },
  weekly: {
    repeat: { kind: 'weekly', interval: 1 },
    findStartDay: (tomorrow) => findWeekdayOnOrAfter(tomorrow, THURSDAY),
  },
  weekdays: { repeat: { kind: 'weekdaysWeekly', interval: 2, weekdays: [0, 4] } },
  monthly: { repeat: MONTHLY, findStartDay: (tomorrow) => findMonthDayOnOrAfter(tomorrow, 1) },
  lastDay: { repeat: { ...MONTHLY, monthDay: 'last' } },
  nthWeekday: {
    repeat: { kind: 'nthWeekdayMonthly', interval: 1, ordinal: 'last', weekday: THURSDAY },
  },
  yearly: { repeat: YEARLY },
  occurrenceLimit: {
    repeat: MONTHLY,
    occurrenceLimit: 36,
    findStartDay: (tomorrow) => findMonthDayOnOrAfter(tomorrow, 5),
  },
  advanceAlerts: {
    advanceMinutes: [3 * MINUTES_PER_DAY],
    findStartDay: (tomorrow) => tomorrow + 30,
  },
  missingDay: {
    repeat: MONTHLY,
    findStartDay: () => convertJalaliToDayNumber({ year: 1405, month: 6, day: 31 }),
  },
  leapDay: {
    repeat: YEARLY,
    findStartDay: () => convertJalaliToDayNumber({ year: 1375, month: 12, day: 30 }),
  },
};

export function hasExample(sectionName) {
  return sectionName in EXAMPLES;
}

/** Returns the example's draft fields, without a title, at the local date-time `now`. */
export function buildExampleFields(sectionName, now, settings) {
  const { findStartDay = (tomorrow) => tomorrow, ...fields } = EXAMPLES[sectionName];
  const startDayNumber = findStartDay(getDayNumber(now) + 1);
  return { ...fields, startAt: buildLocalDateTime(startDayNumber, getDefaultTimeOfDay(settings)) };
}
