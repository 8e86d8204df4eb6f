import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { FieldError } from '../../../../shared/components/FieldError.jsx';
import { SectionTitle } from '../../../../shared/components/SectionTitle.jsx';
import { ROUTES } from '../../../../shared/lib/routes.js';
import { NoteEditor } from '../../../contacts/components/NoteEditor.jsx';
import { useEditor } from '../../hooks/useEditor.js';

export function EditorNote() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const note = useEditor((state) => state.draft.note);
  const contactTags = useEditor((state) => state.draft.contactTags);
  const error = useEditor((state) => state.errors.note);
  const updateDraft = useEditor((state) => state.updateDraft);
  const setNoteCursorIndex = useEditor((state) => state.setNoteCursorIndex);

  function openTagger() {
    Keyboard.dismiss();
    navigation.navigate(ROUTES.editorContacts);
  }

  return (
    <>
      <SectionTitle>{t('contacts.note')}</SectionTitle>
      <NoteEditor
        note={note}
        contactTags={contactTags}
        onChange={updateDraft}
        onCursorChange={setNoteCursorIndex}
        onAddContact={openTagger}
      />
      <FieldError message={error && t(error)} className="pt-2" />
    </>
  );
}
