import {
  addLocalMinutes,
  findNextTimeOfDay,
  isValidLocalDateTime,
} from '../../../src/shared/lib/localDateTime.js';

test.each([
  ['2026-12-31T23:59', 1, '2027-01-01T00:00'],
  ['1970-01-01T00:00', -1, '1969-12-31T23:59'],
])('%s plus %i minutes is %s', (localDateTime, minuteCount, expected) => {
  expect(addLocalMinutes(localDateTime, minuteCount)).toBe(expected);
});

test.each(['2027-02-29T08:00', '2027-01-08T24:00', '2027-01-08T08:60', '2027-01-08T08:00Z', ''])(
  '"%s" is not a local date-time',
  (text) => {
    expect(isValidLocalDateTime(text)).toBe(false);
  },
);

test.each([
  ['2027-01-08T08:59', '2027-01-08T09:00'],
  ['2027-01-08T09:00', '2027-01-09T09:00'],
])('the next 09:00 after %s is %s', (now, expected) => {
  expect(findNextTimeOfDay(now, { hour: 9, minute: 0 })).toBe(expected);
});
