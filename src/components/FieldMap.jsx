import { useCallback, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { useMapCamera } from '../hooks/useMapCamera';
import { useServices } from '../hooks/useServices';
import { getBoundariesCentre, getBounds } from '../utils/geometry/centre';
import { buildFillFeature, buildLineFeature } from '../utils/geometry/mapFeatures';
import { toPosition } from '../utils/geometry/plane';
import { getLongitudeSpanWidth } from '../utils/geometry/viewport';
import { AppText } from './AppText';
import { ScaleBar } from './ScaleBar';

const MIN_LABEL_WIDTH = 48;
const MAX_LABEL_WIDTH = 160;
const LABEL_ZOOM_STEP = 0.25;
const NO_MARKERS = [];

const FIELD_PAINT = {
  fill: { fillColor: colors.mapFill, fillOpacity: 0.3 },
  line: { strokeColor: colors.onDark, strokeWidth: 2.5 },
};
const REFERENCE_PAINT = {
  fill: { fillColor: colors.onDark, fillOpacity: 0.14 },
  line: { strokeColor: colors.inputBorder, strokeWidth: 1.5 },
};

function buildFieldFeatures(fields, paint) {
  return fields.flatMap(({ boundary }) => [
    buildFillFeature(boundary.coordinates[0], paint.fill),
    buildLineFeature(boundary.coordinates[0], paint.line),
  ]);
}

function measureLabel({ id, name, boundary }) {
  const { west, east } = getBounds(boundary.coordinates[0]);
  return { id, name, position: toPosition(getBoundariesCentre([boundary])), span: east - west };
}

/** Returns a marker for each label whose field is wide enough at `zoom` to hold it. */
function buildLabelMarkers(labels, zoom) {
  return labels.flatMap(({ id, name, position, span }) => {
    const width = Math.min(MAX_LABEL_WIDTH, getLongitudeSpanWidth(span, zoom) - spacing.sm);
    if (width < MIN_LABEL_WIDTH) return [];
    const element = (
      <AppText
        aria-hidden
        variant="tag"
        color={colors.onDark}
        numberOfLines={2}
        allowFontScaling={false}
        style={[styles.label, { width }]}
      >
        {name}
      </AppText>
    );
    return [{ id, position, element, isInteractive: false }];
  });
}

/**
 * A satellite map of named `fields`, with a scale bar. `focus` and `padding` are those of
 * `useMapCamera`; `featureGroups`, `markers` and `bottomInset` those of the map service.
 * `onPress(position, viewport)` reports a tap, and `children({ viewport, isMovedByUser })` returns
 * the controls above the map.
 */
export function FieldMap(props) {
  const { label, fields, areFieldsMuted, focus, padding, onPress, style, children } = props;
  const { featureGroups, markers = NO_MARKERS, bottomInset = 0 } = props;
  const { MapView } = useServices();
  const { requestedCamera, viewport, isMovedByUser, handleLayout, handleCameraChange } =
    useMapCamera(focus, padding);

  // This component renders on each frame of a pan. The map's props stay stable, so the map does not.
  const labelZoom = Math.floor((viewport?.zoom ?? 0) / LABEL_ZOOM_STEP) * LABEL_ZOOM_STEP;
  const labels = useMemo(() => fields.map(measureLabel), [fields]);
  const allMarkers = useMemo(
    () => [...buildLabelMarkers(labels, labelZoom), ...markers],
    [labels, labelZoom, markers],
  );
  const fieldFeatures = useMemo(
    () => buildFieldFeatures(fields, areFieldsMuted ? REFERENCE_PAINT : FIELD_PAINT),
    [fields, areFieldsMuted],
  );
  const allFeatureGroups = useMemo(
    () => ({ fields: fieldFeatures, ...featureGroups }),
    [fieldFeatures, featureGroups],
  );
  const pressListener = useRef(null);
  useEffect(() => {
    pressListener.current = (position) => onPress(position, viewport);
  });
  const handlePress = useCallback((position) => pressListener.current(position), []);

  return (
    <View role="group" aria-label={label} style={[styles.map, style]} onLayout={handleLayout}>
      {viewport && (
        <>
          <MapView
            camera={requestedCamera}
            featureGroups={allFeatureGroups}
            markers={allMarkers}
            bottomInset={bottomInset}
            onCameraChange={handleCameraChange}
            onPress={handlePress}
          />
          <ScaleBar
            camera={viewport}
            style={[styles.scaleBar, { bottom: bottomInset + spacing.sm }]}
          />
          {children({ viewport, isMovedByUser })}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: colors.mapBackground },
  scaleBar: { position: 'absolute', right: spacing.md },
  label: {
    textAlign: 'center',
    textShadowColor: colors.dark,
    textShadowOffset: { width: 0, height: 1 },
    textShadowRadius: 3,
  },
});
