import Svg, { Polygon } from 'react-native-svg';
import { IconTile } from '../../components/IconTile';
import { colors } from '../../constants/theme';
import { listFieldPositions } from '../../utils/geometry/boundary';
import { fitCamera, MAX_ZOOM, toScreenPoint } from '../../utils/geometry/viewport';

const PADDING = { top: 9, right: 9, bottom: 9, left: 9 };

/** The outlines of `fields`, to scale, on a tile of `size`. */
export function FarmThumbnail({ fields, size }) {
  if (fields.length === 0) return <IconTile size={size} icon="map-outline" />;

  const frame = { width: size, height: size };
  const viewport = { ...fitCamera(listFieldPositions(fields), frame, PADDING, MAX_ZOOM), ...frame };
  const toSvgPoints = ({ boundary }) =>
    boundary.coordinates[0]
      .map((position) => toScreenPoint(viewport, position))
      .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
      .join(' ');

  return (
    <IconTile size={size}>
      <Svg aria-hidden {...frame}>
        {fields.map((field) => (
          <Polygon
            key={field.id}
            points={toSvgPoints(field)}
            fill={colors.mapFill}
            fillOpacity={0.35}
            stroke={colors.accent}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </IconTile>
  );
}
