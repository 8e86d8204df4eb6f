import { createContext, useContext } from 'react';

export const ConfirmationContext = createContext(null);

/** Returns `requestConfirmation(dialogProps)`, which resolves to whether the user confirmed. */
export function useConfirmation() {
  return useContext(ConfirmationContext);
}
