import { createEmitter } from './createEmitter';

/** An app-state service that `setIsActive` moves to the foreground or the background. */
export function createFakeAppState() {
  const { subscribe, emit } = createEmitter();
  return { subscribe, setIsActive: emit };
}
