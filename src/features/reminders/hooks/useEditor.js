import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

export const EditorStoreContext = createContext(null);

/** Selects from the editor's store. The result is compared shallowly. */
export function useEditor(selectState) {
  return useStore(useContext(EditorStoreContext), useShallow(selectState));
}
