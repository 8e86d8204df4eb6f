import { convertWheelValueToStart } from '../../../src/features/reminders/lib/quickEditWheel.js';
import { buildReminder } from '../../support/builders.js';

test('moving an hourly 23:00 to 00:30 shifts the series 90 minutes later', () => {
  const reminder = buildReminder({
    startAt: '2027-01-08T11:00',
    repeat: { kind: 'hourly', interval: 12 },
  });

  expect(convertWheelValueToStart('2027-01-08T00:30', reminder)).toBe('2027-01-08T12:30');
});
