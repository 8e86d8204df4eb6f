import { createStore } from 'zustand/vanilla';
import { findEditEndIndex, insertContactChips } from '../../contacts/lib/noteEditing.js';
import { hasDraftChanged } from '../lib/draft.js';
import { findFieldErrors } from '../lib/validateDraft.js';

/** Returns the error of each expandable section of the form, from top to bottom. */
export function getErrorsBySection(errors) {
  return {
    start: errors.startAt,
    repeat: errors.repeat,
    end: errors.endDate ?? errors.occurrenceLimit,
    advance: errors.advanceMinutes,
  };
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
      // An input reports no selection change for a chip, nor for every typed character.
      if (draft.note !== get().draft.note) {
        set({ noteCursorIndex: findEditEndIndex(get().draft.note, draft.note) });
      }
      const errors = findFieldErrors(draft);
      // A title that the user has not reached yet is not an error until Save.
      if (draft.title === '' && !get().errors.title) delete errors.title;
      set({ draft, errors, hasChanges: hasUnsavedInput || hasDraftChanged(draft, initialDraft) });
    },

    showErrors(errors) {
      const errorsBySection = getErrorsBySection(errors);
      const section = Object.keys(errorsBySection).find((name) => errorsBySection[name]);
      set({ errors, expandedSection: section ?? get().expandedSection });
    },

    toggleSection(section) {
      set({ expandedSection: get().expandedSection === section ? null : section });
    },

    setNoteCursorIndex(noteCursorIndex) {
      set({ noteCursorIndex });
    },

    tagContacts(contacts) {
      const { draft, noteCursorIndex: cursorIndex, updateDraft } = get();
      updateDraft(insertContactChips(draft, { contacts, cursorIndex, generateId }));
    },
  }));
}
