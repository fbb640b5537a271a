import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { getPlaneDistance } from '../../utils/geometry/plane';
import { isInViewport, toMapPosition, toScreenPoint } from '../../utils/geometry/viewport';

const MIN_HANDLE_SPACING = MIN_TOUCH_SIZE / 2;
const MIN_DRAG_DISTANCE = 4;

/** Returns the visible points that a finger can tell apart. Zooming in reaches the others. */
function listHandles(vertices, viewport) {
  const handles = [];
  for (const { position, pointIndex } of vertices) {
    const point = toScreenPoint(viewport, position);
    const previousHandle = handles[handles.length - 1];
    const isCrowded =
      previousHandle && getPlaneDistance(previousHandle, point) < MIN_HANDLE_SPACING;
    if (pointIndex !== undefined && !isCrowded && isInViewport(viewport, point)) {
      handles.push({ ...point, pointIndex });
    }
  }
  return handles;
}

function PointHandle({ handle: { x, y, pointIndex }, viewport, onPreview, onCommit }) {
  const { t } = useTranslation();
  const drag = useRef(null);

  function startDrag({ nativeEvent: { pageX, pageY } }) {
    drag.current = { pageX, pageY, move: null };
    // On Android, `true` stops the native map from taking over the gesture.
    return true;
  }

  function updateDrag({ nativeEvent: { pageX, pageY } }) {
    const point = { x: x + pageX - drag.current.pageX, y: y + pageY - drag.current.pageY };
    if (!drag.current.move && getPlaneDistance(point, { x, y }) < MIN_DRAG_DISTANCE) return;
    if (!isInViewport(viewport, point)) return;
    drag.current.move = { pointIndex, position: toMapPosition(viewport, point) };
    onPreview(drag.current.move);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('fields.point', { number: pointIndex + 1 })}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={updateDrag}
      onResponderRelease={() => drag.current.move && onCommit(drag.current.move)}
      onResponderTerminate={() => onPreview(null)}
      style={[styles.handle, { left: x - MIN_TOUCH_SIZE / 2, top: y - MIN_TOUCH_SIZE / 2 }]}
    />
  );
}

/**
 * Transparent drag targets above the points that the map draws. Mapbox's own draggable annotations
 * need a long press first.
 */
export function PointHandles({ vertices, viewport, onPreview, onCommit }) {
  return listHandles(vertices, viewport).map((handle) => (
    <PointHandle
      key={handle.pointIndex}
      handle={handle}
      viewport={viewport}
      onPreview={onPreview}
      onCommit={onCommit}
    />
  ));
}

const styles = StyleSheet.create({
  handle: { position: 'absolute', width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
