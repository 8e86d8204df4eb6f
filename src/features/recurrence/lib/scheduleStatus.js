import { findNextOccurrence } from './occurrences.js';

/**
 * Derives the stored fields `{ status, enabled, nextFireAt }` at the local date-time `now`.
 * Only `paused` is the user's choice; a paused reminder's `nextFireAt` is when it would ring.
 */
export function deriveScheduleStatus(reminder, now) {
  const nextFireAt = findNextOccurrence(reminder, now);
  if (reminder.status === 'paused') return { status: 'paused', enabled: false, nextFireAt };
  if (nextFireAt === null) return { status: 'finished', enabled: false, nextFireAt };
  return { status: 'active', enabled: true, nextFireAt };
}
