import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak each new non-empty `text`. Unlike a browser, a phone does not announce
 * a view because its `role` is `alert` or `alertdialog`.
 */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
