import { MelodyPicker } from '../../melodies/components/MelodyPicker.jsx';
import { useEditor } from '../hooks/useEditor.js';

export function EditorMelodyScreen() {
  const melodyId = useEditor((state) => state.draft.melodyId);
  const updateDraft = useEditor((state) => state.updateDraft);
  return <MelodyPicker melodyId={melodyId} onChange={(id) => updateDraft({ melodyId: id })} />;
}
