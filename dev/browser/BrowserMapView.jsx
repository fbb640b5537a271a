import { useId, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../src/constants/theme';
import { useUserStore } from '../../src/hooks/useUserStore';
import { getPlaneDistance } from '../../src/utils/geometry/plane';
import { clampZoom, toMapPosition, toScreenPoint } from '../../src/utils/geometry/viewport';
import { PatchworkImagery } from './PatchworkImagery';

const MAX_TAP_DISTANCE = 6;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 300;

function Feature({ feature: { geometry, properties }, viewport }) {
  const paint = {
    fill: properties.fillColor ?? 'none',
    fillOpacity: properties.fillOpacity,
    stroke: properties.strokeColor,
    strokeWidth: properties.strokeWidth,
    strokeLinejoin: 'round',
    strokeLinecap: 'round',
  };
  if (geometry.type === 'Point') {
    const { x, y } = toScreenPoint(viewport, geometry.coordinates);
    return <circle cx={x} cy={y} r={properties.radius + properties.strokeWidth / 2} {...paint} />;
  }
  const positions = geometry.type === 'Polygon' ? geometry.coordinates[0] : geometry.coordinates;
  const points = positions.map((position) => toScreenPoint(viewport, position));
  return <polyline points={points.map(({ x, y }) => `${x},${y}`).join(' ')} {...paint} />;
}

function Marker({ marker: { position, element, isInteractive }, viewport }) {
  const { x, y } = toScreenPoint(viewport, position);
  const pointerEvents = isInteractive ? 'auto' : 'none';
  return <div style={{ ...markerStyle, left: x, top: y, pointerEvents }}>{element}</div>;
}

function getEventPoint({ currentTarget, clientX, clientY }) {
  const { left, top } = currentTarget.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top };
}

/** Returns the camera at `zoom` that shows `position` at the screen point `point`. */
function anchorCamera({ width, height }, zoom, position, point) {
  const mirroredPoint = { x: width - point.x, y: height - point.y };
  return { centre: toMapPosition({ centre: position, zoom, width, height }, mirroredPoint), zoom };
}

/** The map of src/services/map as an SVG: drag to pan, wheel to zoom. It is plain when offline. */
export function BrowserMapView({ camera, featureGroups, markers, onCameraChange, onPress }) {
  const imageryId = useId();
  const isOnline = useUserStore((state) => state.sync.isOnline);
  const [size, setSize] = useState(null);
  const [gestureResult, setGestureResult] = useState(null);
  const drag = useRef(null);
  const viewport = { ...(gestureResult?.from === camera ? gestureResult.to : camera), ...size };

  function moveCamera(zoom, position, point) {
    const movedCamera = anchorCamera(viewport, zoom, position, point);
    setGestureResult({ from: camera, to: movedCamera });
    onCameraChange(movedCamera, true);
  }

  function handlePointerDown(event) {
    event.currentTarget.setPointerCapture(event.pointerId);
    const point = getEventPoint(event);
    drag.current = { point, position: toMapPosition(viewport, point), isPan: false };
  }

  function handlePointerMove(event) {
    if (!drag.current) return;
    const point = getEventPoint(event);
    drag.current.isPan ||= getPlaneDistance(point, drag.current.point) > MAX_TAP_DISTANCE;
    if (drag.current.isPan) moveCamera(viewport.zoom, drag.current.position, point);
  }

  function handlePointerUp() {
    if (drag.current && !drag.current.isPan) onPress(drag.current.position);
    drag.current = null;
  }

  function handleWheel(event) {
    const point = getEventPoint(event);
    const zoom = clampZoom(viewport.zoom - event.deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL);
    moveCamera(zoom, toMapPosition(viewport, point), point);
  }

  return (
    <View
      style={styles.map}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen below the current one is hidden, and has no size.
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && (
        <>
          <svg
            style={surfaceStyle}
            onPointerDown={handlePointerDown}
            onPointerMove={handlePointerMove}
            onPointerUp={handlePointerUp}
            onWheel={handleWheel}
          >
            {isOnline && <PatchworkImagery id={imageryId} viewport={viewport} />}
            {Object.values(featureGroups)
              .flat()
              .map((feature, index) => (
                <Feature key={index} feature={feature} viewport={viewport} />
              ))}
          </svg>
          {markers.map((marker) => (
            <Marker key={marker.id} marker={marker} viewport={viewport} />
          ))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    backgroundColor: colors.mapBackground,
  },
});
const surfaceStyle = { width: '100%', height: '100%', touchAction: 'none', userSelect: 'none' };
const markerStyle = { position: 'absolute', transform: 'translate(-50%, -50%)' };
