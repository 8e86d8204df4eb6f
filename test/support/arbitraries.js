import { constant, constantFrom, integer, oneof, record, subarray } from 'fast-check';

const interval = oneof(integer({ min: 1, max: 4 }), integer({ min: 1, max: 99 }));

export const repeatRuleArbitrary = oneof(
  ...['hourly', 'daily', 'weekly', 'monthly', 'yearly'].map((kind) =>
    record({ kind: constant(kind), interval }),
  ),
  record({ kind: constant('monthly'), interval, monthDay: constant('last') }),
  record({
    kind: constant('nthWeekdayMonthly'),
    interval,
    ordinal: constantFrom(1, 2, 3, 4, 'last'),
    weekday: integer({ min: 0, max: 6 }),
  }),
  record({
    kind: constant('weekdaysWeekly'),
    interval,
    weekdays: subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  }),
).map((rule) => ({ ...rule }));
