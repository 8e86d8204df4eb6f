import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

/** Returns the object from `createRuntime`: the services, the alert manager and the stores. */
export function useRuntime() {
  return useContext(RuntimeContext);
}
