import { applyAcknowledgement } from '../../../notifications/lib/acknowledgement.js';
import { selectAllReminders } from '../../../shared/database/reminderRepository.js';
import { upsertSettings } from '../../../shared/database/settingsRepository.js';
import { indexById } from '../../../shared/lib/collections.js';

/**
 * Merges `backup` with `localReminders` by id; the later `updatedAt` wins. Returns the `added` and
 * `updated` reminders to write, the `unchanged` ones, and `shouldRestoreSettings`.
 */
export function planRestore(backup, localReminders, now) {
  const localRemindersById = indexById(localReminders);
  const plan = { added: [], updated: [], unchanged: [] };
  for (const record of backup.reminders) {
    const localReminder = localRemindersById.get(record.id);
    if (!localReminder) {
      const reminder = { ...record, timezone: now.timeZone, acknowledgedAt: now.localDateTime };
      plan.added.push(applyAcknowledgement(reminder, now));
    } else if (record.updatedAt > localReminder.updatedAt) {
      const snoozedUntil = record.status === 'paused' ? null : localReminder.snoozedUntil;
      plan.updated.push({ ...localReminder, ...record, snoozedUntil });
    } else {
      plan.unchanged.push(localReminder);
    }
  }
  return { ...plan, shouldRestoreSettings: localReminders.length === 0 };
}

/** Applies `backup` in one transaction, and resolves to the reminders that it wrote. */
export async function restoreBackup(backup, { reminderStore, settingsStore }) {
  const writtenReminders = await reminderStore.getState().saveReminders(async (connection, now) => {
    const plan = planRestore(backup, await selectAllReminders(connection), now);
    if (plan.shouldRestoreSettings) await upsertSettings(connection, backup.settings);
    return [...plan.added, ...plan.updated];
  });
  await settingsStore.getState().loadSettings();
  return writtenReminders;
}
