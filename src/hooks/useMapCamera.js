import { useCallback, useState } from 'react';
import { clampZoom, fitCamera } from '../utils/geometry/viewport';

function resolveFocus(focus, size, padding) {
  return focus.positions
    ? fitCamera(focus.positions, size, padding, focus.maxZoom)
    : { centre: focus.centre, zoom: clampZoom(focus.zoom) };
}

/**
 * Tracks a map's camera. It moves to each new `focus`, which is `{ positions, maxZoom? }` or
 * `{ centre, zoom }`, and follows changes of the map's size until the user moves the map. Returns
 * `requestedCamera` and the current `viewport`, both `null` before the first layout, and the
 * handlers that update them.
 */
export function useMapCamera(focus, padding) {
  const [size, setSize] = useState(null);
  const [request, setRequest] = useState(null);
  const [reportedCamera, setReportedCamera] = useState(null);
  const [isMovedByUser, setIsMovedByUser] = useState(false);

  if (size && (request?.focus !== focus || (request.size !== size && !isMovedByUser))) {
    setRequest({ focus, size, camera: resolveFocus(focus, size, padding) });
    setReportedCamera(null);
    setIsMovedByUser(false);
  }

  const handleLayout = useCallback(({ nativeEvent: { layout } }) => {
    const { width, height } = layout;
    if (width > 0 && height > 0) setSize({ width, height });
  }, []);

  const handleCameraChange = useCallback((camera, isGesture) => {
    setReportedCamera(camera);
    if (isGesture) setIsMovedByUser(true);
  }, []);

  return {
    requestedCamera: request?.camera ?? null,
    viewport: request && { ...(reportedCamera ?? request.camera), ...size },
    isMovedByUser,
    handleLayout,
    handleCameraChange,
  };
}
