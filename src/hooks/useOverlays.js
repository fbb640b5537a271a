import { createContext, useContext } from 'react';

export const OverlayContext = createContext(null);

/**
 * Returns two functions:
 * - `showToast({ message, icon?, isError?, action?: { label, onPress } })`
 * - `requestConfirmation({ title, message, confirmLabel, cancelLabel?, alternativeLabel?, icon?,
 *   isDestructive? })`, which resolves to `true`, `false` or `'alternative'`.
 */
export function useOverlays() {
  return useContext(OverlayContext);
}
