export function createEmitter() {
  const listeners = new Set();
  return {
    /** Returns a function that removes the listener. */
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Resolves when every listener's promise has. */
    emitEvent: (event) => Promise.all([...listeners].map((listener) => listener(event))),
    removeAllListeners: () => listeners.clear(),
  };
}
