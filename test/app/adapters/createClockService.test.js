import { getCalendars } from 'expo-localization';
import { createClockService } from '../../../src/app/adapters/createClockService.js';
import { resetTimeZoneCache } from '../../../src/shared/lib/instant.js';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.mock('../../../src/shared/lib/instant.js', () => ({ resetTimeZoneCache: jest.fn() }));

function setDeviceTimeZone(timeZone) {
  getCalendars.mockReturnValue([{ timeZone }]);
}

function recordTickInstants(clock) {
  const tickInstants = [];
  clock.addMinuteListener(() => tickInstants.push(clock.getInstant()));
  return tickInstants;
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: new Date('2027-01-08T10:50:45.250Z') });
  setDeviceTimeZone('Asia/Tehran');
});

afterEach(() => jest.useRealTimers());

test('returns the instant as ISO text in UTC', () => {
  expect(createClockService().getInstant()).toBe('2027-01-08T10:50:45.250Z');
});

test('returns the zone that the device has at the time of the call', () => {
  const clock = createClockService();

  setDeviceTimeZone('Europe/Berlin');

  expect(clock.getTimeZone()).toBe('Europe/Berlin');
});

test('keeps the offset cache while the zone is unchanged', () => {
  createClockService().getTimeZone();

  expect(resetTimeZoneCache).not.toHaveBeenCalled();
});

test('resets the offset cache once per zone change', () => {
  const clock = createClockService();

  setDeviceTimeZone('Europe/Berlin');
  clock.getTimeZone();
  clock.getTimeZone();

  expect(resetTimeZoneCache).toHaveBeenCalledTimes(1);
});

test('calls the listener at each minute boundary', () => {
  const tickInstants = recordTickInstants(createClockService());

  jest.advanceTimersByTime(120_000);

  expect(tickInstants).toEqual(['2027-01-08T10:51:00.000Z', '2027-01-08T10:52:00.000Z']);
});

test('returns to the minute boundary after the clock is adjusted', () => {
  const tickInstants = recordTickInstants(createClockService());

  jest.setSystemTime(new Date('2027-01-08T12:00:10.000Z'));
  jest.advanceTimersByTime(60_000);

  expect(tickInstants.at(-1)).toBe('2027-01-08T12:01:00.000Z');
});

test('leaves no timer when the listener removes itself', () => {
  const removeListener = createClockService().addMinuteListener(() => removeListener());

  jest.advanceTimersByTime(60_000);

  expect(jest.getTimerCount()).toBe(0);
});
