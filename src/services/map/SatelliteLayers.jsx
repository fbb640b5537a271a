import Mapbox from '@rnmapbox/maps';
import { colors } from '../../constants/theme';

const ROAD_STYLE = { lineColor: colors.onDark, lineOpacity: 0.35, lineWidth: 1 };
const PLACE_STYLE = {
  textField: ['get', 'name'],
  textFont: ['DIN Pro Medium', 'Arial Unicode MS Regular'],
  textSize: 14,
  textColor: colors.onDark,
  textHaloColor: colors.dark,
  textHaloWidth: 1.2,
  symbolSortKey: ['get', 'symbolrank'],
};
const PLACE_FILTER = ['<=', ['get', 'filterrank'], 2];
const MAX_LANDMARK_ZOOM = 15;

/** Satellite imagery, with the roads and place names that lead users to their land. */
export function SatelliteLayers() {
  return (
    <>
      <Mapbox.RasterSource id="satellite" url="mapbox://mapbox.satellite" tileSize={256}>
        <Mapbox.RasterLayer id="satellite-imagery" style={{ rasterOpacity: 1 }} />
      </Mapbox.RasterSource>
      <Mapbox.VectorSource id="streets" url="mapbox://mapbox.mapbox-streets-v8">
        <Mapbox.LineLayer
          id="streets-roads"
          sourceLayerID="road"
          maxZoomLevel={MAX_LANDMARK_ZOOM}
          style={ROAD_STYLE}
        />
        <Mapbox.SymbolLayer
          id="streets-places"
          sourceLayerID="place_label"
          filter={PLACE_FILTER}
          maxZoomLevel={MAX_LANDMARK_ZOOM}
          style={PLACE_STYLE}
        />
      </Mapbox.VectorSource>
    </>
  );
}
