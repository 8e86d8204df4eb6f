import {
  findFinalOccurrence,
  findNextOccurrence,
  getOccurrenceNumber,
} from '../../../src/features/recurrence/lib/occurrences.js';
import { buildReminder, listJalaliDates, DAILY } from '../../support/builders.js';

test('a one-off has one occurrence', () => {
  expect(listJalaliDates(buildReminder(), { maxCount: 5 })).toEqual(['1405/10/19']);
});

test('an occurrence at afterDateTime is excluded', () => {
  expect(findNextOccurrence(buildReminder({ repeat: DAILY }), '2027-01-09T09:00')).toBe(
    '2027-01-10T09:00',
  );
});

test('the end date includes 23:59', () => {
  const reminder = buildReminder({
    jalaliStartAt: '1405/10/19 23:59',
    repeat: DAILY,
    endDate: '1405/10/20',
  });

  expect(listJalaliDates(reminder, { maxCount: 5 })).toEqual(['1405/10/19', '1405/10/20']);
});

test('a skip does not extend a count', () => {
  const reminder = buildReminder({
    repeat: DAILY,
    occurrenceLimit: 3,
    skippedOccurrences: ['2027-01-10T09:00'],
  });

  expect(listJalaliDates(reminder, { maxCount: 5 })).toEqual(['1405/10/19', '1405/10/21']);
});

test('a skipped occurrence keeps its number', () => {
  const reminder = buildReminder({ repeat: DAILY, skippedOccurrences: ['2027-01-10T09:00'] });

  expect(getOccurrenceNumber(reminder, '2027-01-11T09:00')).toBe(3);
});

test('a repeat with no end has no final occurrence', () => {
  expect(findFinalOccurrence(buildReminder({ repeat: DAILY }))).toBeNull();
});
