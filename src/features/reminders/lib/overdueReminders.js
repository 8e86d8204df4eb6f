import { findOverdueAlert } from '../../../notifications/lib/acknowledgement.js';
import { compareStrings } from '../../../shared/lib/collections.js';

/** Returns `{ reminder, dueAt }` for each overdue reminder, latest first. */
export function listOverdueReminders(reminders, now) {
  return reminders
    .map((reminder) => ({ reminder, dueAt: findOverdueAlert(reminder, now)?.dueAt }))
    .filter(({ dueAt }) => dueAt)
    .sort((first, second) => compareStrings(second.dueAt, first.dueAt));
}
