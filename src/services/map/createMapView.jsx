import Mapbox from '@rnmapbox/maps';
import { memo, useCallback, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { MAX_ZOOM, MIN_ZOOM } from '../../utils/geometry/viewport';
import { FeatureSource } from './FeatureSource';
import { SatelliteLayers } from './SatelliteLayers';

// Mapbox draws nothing until its style has loaded. This style needs no network, so outlines are
// drawn on its background whether or not the satellite tiles arrive.
const STYLE_JSON = JSON.stringify({
  version: 8,
  glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
  sources: {},
  layers: [
    { id: 'background', type: 'background', paint: { 'background-color': colors.mapBackground } },
  ],
});

// With a double-tap gesture, every tap is delayed and two quick corners zoom the map.
const GESTURE_SETTINGS = { doubleTapToZoomInEnabled: false, quickZoomEnabled: false };
const LOGO_WIDTH = 88;

function toCameraStop({ centre, zoom }) {
  return { centerCoordinate: centre, zoomLevel: zoom, animationMode: 'none', animationDuration: 0 };
}

/**
 * A north-up satellite map that fills its parent.
 * - `camera`: `{ centre, zoom }`. The map moves there whenever it is a new object.
 * - `featureGroups`: `{ [id]: features }` from src/utils/geometry/mapFeatures.js, drawn in order.
 * - `markers`: `{ id, position, element, isInteractive }`, each centred on its position.
 * - `bottomInset`: the height that other views cover, which the attribution stays above.
 * - `onCameraChange(camera, isGesture)` and `onPress(position)`.
 */
function MapboxMapView({ camera, featureGroups, markers, bottomInset, onCameraChange, onPress }) {
  const cameraRef = useRef(null);
  const bottom = bottomInset + spacing.sm;

  // Mapbox mounts its children after its first layout. Until then `defaultSettings` applies.
  useEffect(() => {
    cameraRef.current?.setCamera(toCameraStop(camera));
  }, [camera]);

  // Mapbox subscribes to its native events again whenever this function changes.
  const handleCameraChanged = useCallback(
    ({ properties, gestures }) =>
      onCameraChange(
        { centre: properties.center, zoom: properties.zoom },
        gestures.isGestureActive,
      ),
    [onCameraChange],
  );

  return (
    <Mapbox.MapView
      style={StyleSheet.absoluteFill}
      styleJSON={STYLE_JSON}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      gestureSettings={GESTURE_SETTINGS}
      logoPosition={{ left: spacing.sm, bottom }}
      attributionPosition={{ left: spacing.sm + LOGO_WIDTH, bottom }}
      // On Android a SurfaceView ignores rounded corners, and a parent list would take the drags.
      surfaceView={false}
      requestDisallowInterceptTouchEvent
      onCameraChanged={handleCameraChanged}
      onPress={({ geometry }) => onPress(geometry.coordinates)}
    >
      <Mapbox.Camera
        ref={cameraRef}
        defaultSettings={toCameraStop(camera)}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
      />
      <SatelliteLayers />
      {Object.entries(featureGroups).map(([id, features]) => (
        <FeatureSource key={id} id={id} features={features} />
      ))}
      {markers.map(({ id, position, element, isInteractive }) => (
        <Mapbox.MarkerView
          key={id}
          coordinate={position}
          allowOverlap
          pointerEvents={isInteractive ? 'auto' : 'none'}
        >
          {element}
        </Mapbox.MarkerView>
      ))}
    </Mapbox.MapView>
  );
}

/** Configures Mapbox, with telemetry off, and returns the map component. */
export function createMapView({ accessToken }) {
  // Android turns telemetry off through a map instance, which needs the token.
  Mapbox.setAccessToken(accessToken).then(() => Mapbox.setTelemetryEnabled(false));
  return memo(MapboxMapView);
}
