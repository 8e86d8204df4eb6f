import { createStore } from 'zustand/vanilla';
import { insertContactChips } from '../../contacts/lib/noteEditing.js';
import { hasDraftChanged } from '../lib/draft.js';
import { findFieldErrors } from '../lib/validateDraft.js';

// The form's sections, from top to bottom.
const SECTION_BY_FIELD = {
  title: 'title',
  startAt: 'start',
  repeat: 'repeat',
  endDate: 'end',
  occurrenceLimit: 'end',
  advanceMinutes: 'advance',
  note: 'note',
};

/** Returns the topmost section that has one of `errors`, or undefined. */
export function findInvalidSection(errors) {
  return SECTION_BY_FIELD[Object.keys(SECTION_BY_FIELD).find((field) => errors[field])];
}

/** Holds one editor's draft, which the form, the melody picker and the contact tagger share. */
export function createEditorStore({ savedReminder, initialDraft, hasUnsavedInput, generateId }) {
  return createStore((set, get) => ({
    savedReminder,
    draft: initialDraft,
    hasChanges: hasUnsavedInput,
    errors: {},
    expandedSection: null,
    noteCursorIndex: initialDraft.note.length,

    updateDraft(changes) {
      const draft = { ...get().draft, ...changes };
      const errors = findFieldErrors(draft);
      // A title that the user has not reached yet is not an error until Save.
      if (draft.title === '' && !get().errors.title) delete errors.title;
      set({ draft, errors, hasChanges: hasUnsavedInput || hasDraftChanged(draft, initialDraft) });
    },

    showErrors(errors) {
      set({ errors, expandedSection: findInvalidSection(errors) ?? null });
    },

    toggleSection(section) {
      set({ expandedSection: get().expandedSection === section ? null : section });
    },

    setNoteCursorIndex(noteCursorIndex) {
      set({ noteCursorIndex });
    },

    tagContacts(contacts) {
      const { draft, noteCursorIndex: cursorIndex, updateDraft } = get();
      const changes = insertContactChips(draft, { contacts, cursorIndex, generateId });
      updateDraft(changes);
      set({ noteCursorIndex: cursorIndex + changes.note.length - draft.note.length });
    },
  }));
}
