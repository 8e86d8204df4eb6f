import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextField } from '../../../../shared/components/TextField.jsx';
import { useEditor } from '../../hooks/useEditor.js';

export function EditorTitle() {
  const { t } = useTranslation();
  const title = useEditor((state) => state.draft.title);
  const error = useEditor((state) => state.errors.title);
  const updateDraft = useEditor((state) => state.updateDraft);
  return (
    <View className="pb-3">
      <TextField
        label={t('reminders.fields.title')}
        placeholder={t('reminders.editor.titlePlaceholder')}
        enterKeyHint="done"
        value={title}
        onChangeText={(text) => updateDraft({ title: text })}
        errorMessage={error && t(error)}
      />
    </View>
  );
}
