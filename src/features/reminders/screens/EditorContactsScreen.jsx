import { ContactTagger } from '../../contacts/components/ContactTagger.jsx';
import { useEditor } from '../hooks/useEditor.js';

export function EditorContactsScreen() {
  const tagContacts = useEditor((state) => state.tagContacts);
  return <ContactTagger onSubmit={tagContacts} />;
}
