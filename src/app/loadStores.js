export async function loadStores({ clockStore, settingsStore, reminderStore }) {
  // A background task may have created the runtime long before the UI starts.
  clockStore.getState().refreshNow();
  await settingsStore.getState().loadSettings();
  await reminderStore.getState().loadReminders();
}
