import Mapbox from '@rnmapbox/maps';
import { memo } from 'react';
import { MAX_ZOOM } from '../../utils/geometry/viewport';

const filterGeometry = (type) => ['==', ['geometry-type'], type];

const FILL_STYLE = { fillColor: ['get', 'fillColor'], fillOpacity: ['get', 'fillOpacity'] };
const LINE_STYLE = {
  lineColor: ['get', 'strokeColor'],
  lineWidth: ['get', 'strokeWidth'],
  lineJoin: 'round',
  lineCap: 'round',
};
const CIRCLE_STYLE = {
  circleRadius: ['get', 'radius'],
  circleColor: ['get', 'fillColor'],
  circleOpacity: ['get', 'fillOpacity'],
  circleStrokeColor: ['get', 'strokeColor'],
  circleStrokeWidth: ['get', 'strokeWidth'],
};

/** Draws GeoJSON `features` with the paint values in their `properties`. */
export const FeatureSource = memo(function FeatureSource({ id, features }) {
  return (
    <Mapbox.ShapeSource
      id={id}
      shape={{ type: 'FeatureCollection', features }}
      maxZoomLevel={MAX_ZOOM}
    >
      <Mapbox.FillLayer id={`${id}-fill`} filter={filterGeometry('Polygon')} style={FILL_STYLE} />
      <Mapbox.LineLayer
        id={`${id}-line`}
        filter={filterGeometry('LineString')}
        style={LINE_STYLE}
      />
      <Mapbox.CircleLayer id={`${id}-dot`} filter={filterGeometry('Point')} style={CIRCLE_STYLE} />
    </Mapbox.ShapeSource>
  );
});
