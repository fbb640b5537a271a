import { useCallback, useEffect, useState } from 'react';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useServices } from '../../hooks/useServices';

/**
 * Returns `[permission, requestPermission]`. `permission` is `null` until it is known, and is read
 * again on focus and on foreground, because the user may have changed it in Settings.
 */
export function useCameraPermission() {
  const { camera } = useServices();
  const showError = useErrorToast();
  const isScreenActive = useIsScreenActive();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    if (isScreenActive) camera.getPermission().then(setPermission, showError);
  }, [camera, isScreenActive, showError]);

  const requestPermission = useCallback(
    () => camera.requestPermission().then(setPermission, showError),
    [camera, showError],
  );

  return [permission, requestPermission];
}
