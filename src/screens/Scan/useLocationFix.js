import { useCallback, useEffect, useRef } from 'react';
import { useServices } from '../../hooks/useServices';

/**
 * Looks for the phone's position in the background once `isEnabled` is true, asking for the
 * permission if it has never been asked. Returns `{ getLatestFix, refreshFix }`; neither waits.
 */
export function useLocationFix(isEnabled) {
  const { location } = useServices();
  const latestFix = useRef(null);

  const refreshFix = useCallback(
    async ({ mayAskPermission } = {}) => {
      try {
        let permission = await location.getPermission();
        if (mayAskPermission && permission.status === 'undetermined') {
          permission = await location.requestPermission();
        }
        if (permission.granted) {
          latestFix.current = await location.getCurrentPosition({ mayPrompt: false });
        }
      } catch {
        // Location is off or has no fix, so the scan gets no coordinates.
      }
    },
    [location],
  );

  useEffect(() => {
    if (isEnabled) refreshFix({ mayAskPermission: true });
  }, [isEnabled, refreshFix]);

  return { getLatestFix: () => latestFix.current, refreshFix };
}
