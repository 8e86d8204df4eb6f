import { convertToInstant } from '../../../src/shared/lib/instant.js';

beforeEach(() => globalThis.setTimeZone('Europe/Stockholm'));

test('shifts a time that DST skips by the gap', () => {
  expect(convertToInstant('2027-03-28T02:30')).toBe('2027-03-28T01:30:00.000Z');
});

test('maps a time that DST repeats to its first instant', () => {
  expect(convertToInstant('2027-10-31T02:30')).toBe('2027-10-31T00:30:00.000Z');
});
