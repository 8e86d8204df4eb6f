import { parseReminderText } from '../../../../src/features/reminders/lib/parser/parseReminderText.js';
import { getDayNumber } from '../../../../src/shared/lib/localDateTime.js';
import { NOW } from '../../../support/builders.js';

const OPTIONS = {
  now: NOW,
  defaultHour: 9,
  defaultMinute: 0,
  defaultDayNumber: getDayNumber('2027-01-20T00:00'),
};

test.each([
  ['a time falls on it', 'ساعت ۵ جلسه', '2027-01-20T17:00'],
  ['a repeat starts on it', 'هر ماه شارژ', '2027-01-20T09:00'],
  ['a typed day wins', 'فردا جلسه', '2027-01-09T09:00'],
  ['an offset counts from now', 'نیم ساعت دیگه چای', '2027-01-08T14:50'],
  ['a plain title has no reading', 'جلسه', null],
])('with a default day, %s', (_, text, expectedStartAt) => {
  expect(parseReminderText(text, OPTIONS).startAt).toBe(expectedStartAt);
});
