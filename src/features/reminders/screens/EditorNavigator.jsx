import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useRuntime } from '../../../shared/hooks/useRuntime.js';
import { readClock } from '../../../shared/lib/clock.js';
import { findNextTimeOfDay } from '../../../shared/lib/localDateTime.js';
import { ROUTES } from '../../../shared/lib/routes.js';
import { getDefaultTimeOfDay } from '../../../shared/lib/settingsSchema.js';
import { STACK_SCREEN_OPTIONS } from '../../../shared/lib/stackScreenOptions.js';
import { EditorStoreContext } from '../hooks/useEditor.js';
import { createDraft, extractDraft } from '../lib/draft.js';
import { createEditorStore } from '../stores/createEditorStore.js';
import { EditorContactsScreen } from './EditorContactsScreen.jsx';
import { EditorFormScreen } from './EditorFormScreen.jsx';
import { EditorMelodyScreen } from './EditorMelodyScreen.jsx';

const Stack = createNativeStackNavigator();

function createBlankDraft({ services, settingsStore }) {
  const { settings } = settingsStore.getState();
  const now = readClock(services.clock).localDateTime;
  return createDraft({ startAt: findNextTimeOfDay(now, getDefaultTimeOfDay(settings)) }, settings);
}

/**
 * The advanced editor. Its optional route params are the `reminderId` to edit, `draftFields` to
 * start from, and `hasUnsavedInput` if the user typed those.
 */
export function EditorNavigator({ route }) {
  const runtime = useRuntime();
  const [editorStore] = useState(() => {
    const { reminderId, draftFields, hasUnsavedInput = false } = route.params ?? {};
    const savedReminder = runtime.reminderStore
      .getState()
      .reminders.find(({ id }) => id === reminderId);
    const baseDraft = savedReminder ? extractDraft(savedReminder) : createBlankDraft(runtime);
    return createEditorStore({
      savedReminder,
      initialDraft: { ...baseDraft, ...draftFields },
      hasUnsavedInput,
      generateId: runtime.services.generateId,
    });
  });

  return (
    <EditorStoreContext value={editorStore}>
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        <Stack.Screen name={ROUTES.editorForm} component={EditorFormScreen} />
        <Stack.Screen name={ROUTES.editorMelody} component={EditorMelodyScreen} />
        <Stack.Screen name={ROUTES.editorContacts} component={EditorContactsScreen} />
      </Stack.Navigator>
    </EditorStoreContext>
  );
}
