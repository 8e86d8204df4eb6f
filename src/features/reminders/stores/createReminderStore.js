import { dequal } from 'dequal/lite';
import { createStore } from 'zustand/vanilla';
import { applyAcknowledgement, applySnooze } from '../../../notifications/lib/acknowledgement.js';
import {
  deleteReminderRow,
  selectAllReminders,
  selectRemindersByIds,
  upsertReminders,
} from '../../../shared/database/reminderRepository.js';
import { readClock } from '../../../shared/lib/clock.js';
import { indexById } from '../../../shared/lib/collections.js';
import { deriveScheduleStatus } from '../../recurrence/lib/scheduleStatus.js';
import {
  applyDraft,
  applyPause,
  applyResume,
  applySkip,
  revertSkip,
} from '../lib/reminderChanges.js';
import { validateDraft } from '../lib/validateDraft.js';

/** Keeps the object of each reminder whose content is unchanged, so its row does not render. */
function mergeReminders(currentReminders, changedReminders) {
  const remindersById = indexById(currentReminders);
  for (const reminder of changedReminders) {
    if (!dequal(remindersById.get(reminder.id), reminder)) remindersById.set(reminder.id, reminder);
  }
  return [...remindersById.values()];
}

function applyScheduleStatus(reminder, now) {
  return { ...reminder, ...deriveScheduleStatus(reminder, now.localDateTime) };
}

/**
 * Every write action commits one transaction, updates `reminders`, then starts a reconcile that it
 * does not wait for. An action rejects only if nothing was written.
 */
export function createReminderStore({ services, database, alerts, settingsStore }) {
  return createStore((set, get) => {
    function publishReminders(changedReminders) {
      set(({ reminders }) => ({ reminders: mergeReminders(reminders, changedReminders) }));
    }

    /** `buildReminders(connection, now)` runs in the transaction and returns what to write. */
    async function commitReminders(buildReminders) {
      const committedReminders = await database.runTransaction(async (connection) => {
        const now = readClock(services.clock);
        const builtReminders = await buildReminders(connection, now);
        const reminders = builtReminders.map((reminder) => applyScheduleStatus(reminder, now));
        await upsertReminders(connection, reminders);
        return reminders;
      });
      publishReminders(committedReminders);
      return committedReminders;
    }

    // Reads the stored rows, because a notification response may have changed them since loading.
    function updateReminders(reminderIds, applyChange) {
      return commitReminders(async (connection, now) => {
        const reminders = await selectRemindersByIds(connection, reminderIds);
        return reminders.map((reminder) => applyChange(reminder, now));
      });
    }

    return {
      reminders: [],

      async loadReminders() {
        const reminders = await database.runTransaction(selectAllReminders);
        const now = readClock(services.clock);
        set({ reminders: reminders.map((reminder) => applyScheduleStatus(reminder, now)) });
      },

      /** Reads rows again that a reconcile or a notification response has changed. */
      async refreshReminders(reminderIds) {
        publishReminders(
          await database.runTransaction((connection) =>
            selectRemindersByIds(connection, reminderIds),
          ),
        );
      },

      /** Writes new or replaced reminders; see `commitReminders` for `buildReminders`. */
      async saveReminders(buildReminders) {
        const reminders = await commitReminders(buildReminders);
        alerts.reconcileAlerts();
        if (reminders.some(({ enabled }) => enabled)) alerts.requestPermissionOnce();
        return reminders;
      },

      /** Resolves to `{ reminder }`, or to `{ errors }` for an invalid draft. */
      async saveDraft(draft, reminderId = services.generateId()) {
        const errors = validateDraft(draft, {
          now: readClock(services.clock).localDateTime,
          savedReminder: get().reminders.find(({ id }) => id === reminderId),
        });
        if (Object.keys(errors).length > 0) return { errors };
        const { settings } = settingsStore.getState();
        const [reminder] = await get().saveReminders(async (connection, now) => {
          const [savedReminder] = await selectRemindersByIds(connection, [reminderId]);
          return [applyDraft(draft, { id: reminderId, savedReminder, settings, now })];
        });
        return { reminder };
      },

      async pauseReminder(reminderId) {
        await updateReminders([reminderId], applyPause);
        alerts.clearReminderAlerts(reminderId);
      },

      /** Resolves to the reminder, which is finished if it has no occurrence left. */
      async resumeReminder(reminderId) {
        const [reminder] = await updateReminders([reminderId], applyResume);
        alerts.reconcileAlerts();
        return reminder;
      },

      async skipOccurrence(reminderId, occurrence) {
        await updateReminders([reminderId], (reminder, now) =>
          applySkip(reminder, occurrence, now),
        );
        alerts.reconcileAlerts();
      },

      async restoreOccurrence(reminderId, occurrence) {
        await updateReminders([reminderId], (reminder, now) =>
          revertSkip(reminder, occurrence, now),
        );
        alerts.reconcileAlerts();
      },

      async acknowledgeReminders(reminderIds) {
        await updateReminders(reminderIds, applyAcknowledgement);
        alerts.dismissAnsweredAlerts(reminderIds);
      },

      /** `snoozedUntil` is an instant. */
      async snoozeReminder(reminderId, snoozedUntil) {
        await updateReminders([reminderId], (reminder, now) =>
          applySnooze(reminder, snoozedUntil, now),
        );
        alerts.dismissAnsweredAlerts([reminderId]);
      },

      async deleteReminder(reminderId) {
        await database.runTransaction((connection) => deleteReminderRow(connection, reminderId));
        set(({ reminders }) => ({ reminders: reminders.filter(({ id }) => id !== reminderId) }));
        alerts.clearReminderAlerts(reminderId);
      },
    };
  });
}
