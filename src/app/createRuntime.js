import { createReminderStore } from '../features/reminders/stores/createReminderStore.js';
import { createAlertManager } from '../notifications/createAlertManager.js';
import { createDatabase } from '../shared/database/createDatabase.js';
import { createClockStore } from '../shared/stores/createClockStore.js';
import { createSettingsStore } from '../shared/stores/createSettingsStore.js';

/**
 * Wires `services` to the objects that exist once per process. It performs no I/O and needs no
 * React tree, so the screens and the background tasks share one runtime.
 */
export function createRuntime(services) {
  const database = createDatabase(services.openDatabase);
  const alerts = createAlertManager({
    services,
    database,
    onRemindersChanged: (reminderIds) => reminderStore.getState().refreshReminders(reminderIds),
  });
  const clockStore = createClockStore(services.clock);
  const settingsStore = createSettingsStore({ database, onUpdated: alerts.reconcileAlerts });
  const reminderStore = createReminderStore({ services, database, alerts, settingsStore });
  return { services, database, alerts, clockStore, settingsStore, reminderStore };
}
