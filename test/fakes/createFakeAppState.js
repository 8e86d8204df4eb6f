import { createEmitter } from './createEmitter.js';

export function createFakeAppState() {
  const foregroundEvents = createEmitter();
  return {
    addForegroundListener: foregroundEvents.addListener,

    /** Resolves when every listener's promise has. */
    enterForeground: () => foregroundEvents.emitEvent(),
  };
}
