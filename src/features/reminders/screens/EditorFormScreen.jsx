import { usePreventRemove } from '@react-navigation/native';
import { useContext, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardController } from 'react-native-keyboard-controller';
import { Button } from '../../../shared/components/Button.jsx';
import { FieldError } from '../../../shared/components/FieldError.jsx';
import { Screen } from '../../../shared/components/Screen.jsx';
import { ScreenFooter } from '../../../shared/components/ScreenFooter.jsx';
import { ScreenHeader } from '../../../shared/components/ScreenHeader.jsx';
import tokens from '../../../shared/styles/tokens.json';
import { EditorNote } from '../components/editor/EditorNote.jsx';
import { EditorRows } from '../components/editor/EditorRows.jsx';
import { EditorTitle } from '../components/editor/EditorTitle.jsx';
import { useDiscardConfirmation } from '../hooks/useDiscardConfirmation.js';
import { useDraftSaver } from '../hooks/useDraftSaver.js';
import { EditorStoreContext, useEditor } from '../hooks/useEditor.js';

// The footer is positioned above the keyboard, so a focused field has to clear both.
const FOCUSED_FIELD_CLEARANCE = 2 * (tokens.spacing.control + tokens.spacing.gutter);

async function scrollToEdge(scrollViewRef, edge) {
  // While the keyboard closes, the scroll view sets its own position on every frame.
  await KeyboardController.dismiss();
  if (edge === 'end') scrollViewRef.current?.scrollToEnd();
  else scrollViewRef.current?.scrollTo({ y: 0 });
}

export function EditorFormScreen({ navigation }) {
  const { t } = useTranslation();
  const editorStore = useContext(EditorStoreContext);
  const reminderId = useEditor((state) => state.savedReminder?.id);
  const hasChanges = useEditor((state) => state.hasChanges);
  const formError = useEditor((state) => state.errors.form);
  const expandedSection = useEditor((state) => state.expandedSection);
  const confirmDiscard = useDiscardConfirmation();
  const scrollViewRef = useRef(null);
  const [isSaved, setIsSaved] = useState(false);

  function showErrors(errors) {
    editorStore.getState().showErrors(errors);
    // No row above the first error stays expanded, so only the note's is off the first screenful.
    const isOnlyNoteInvalid = Object.keys(errors).every((field) => field === 'note');
    scrollToEdge(scrollViewRef, isOnlyNoteInvalid ? 'end' : 'start');
  }

  const saveDraft = useDraftSaver({
    reminderId,
    onErrors: showErrors,
    onSaved: () => setIsSaved(true),
  });

  usePreventRemove(hasChanges && !isSaved, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  // Expanding a row collapses another, which could otherwise leave the new panel above the screen.
  useEffect(() => {
    if (expandedSection) scrollToEdge(scrollViewRef, 'start');
  }, [expandedSection]);

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <Screen>
      <ScreenHeader
        title={t(reminderId ? 'reminders.editor.editTitle' : 'reminders.editor.addTitle')}
      />
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={FOCUSED_FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View className="px-gutter pb-gutter">
          <EditorTitle />
          <EditorRows />
          <EditorNote />
        </View>
      </KeyboardAwareScrollView>
      <ScreenFooter>
        <FieldError message={formError && t(formError)} className="w-full" />
        <Button
          label={t('common.save')}
          onPress={() => saveDraft(editorStore.getState().draft)}
          className="w-full"
        />
      </ScreenFooter>
    </Screen>
  );
}
