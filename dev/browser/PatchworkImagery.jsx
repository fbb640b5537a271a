import { getMetresPerPixel, toScreenPoint } from '../../src/utils/geometry/viewport';

const PLOT_COLORS = ['#3F5B38', '#4A6438', '#56703A', '#6B7840', '#445E34', '#7A7048', '#4E6A3C'];
const PLOT_SIZE_M = 55;
const MIN_PLOT_SIZE_PX = 36;
const PLOTS_PER_SIDE = 7;
const ANCHOR = [-1.3567, 7.3812];

/** Drawn plots that move with the map, in place of satellite imagery. */
export function PatchworkImagery({ id, viewport }) {
  const anchor = toScreenPoint(viewport, ANCHOR);
  let plotSize = PLOT_SIZE_M / getMetresPerPixel({ centre: ANCHOR, zoom: viewport.zoom });
  while (plotSize < MIN_PLOT_SIZE_PX) plotSize *= 2;

  const plots = Array.from({ length: PLOTS_PER_SIDE ** 2 }, (_, index) => {
    const [row, column] = [Math.floor(index / PLOTS_PER_SIDE), index % PLOTS_PER_SIDE];
    const fill = PLOT_COLORS[(row * row * 3 + column * (row + 2)) % PLOT_COLORS.length];
    return <rect key={index} x={column} y={row} width="1" height="1" fill={fill} />;
  });

  return (
    <>
      <pattern
        id={id}
        width={PLOTS_PER_SIDE}
        height={PLOTS_PER_SIDE}
        patternUnits="userSpaceOnUse"
        patternTransform={`translate(${anchor.x} ${anchor.y}) rotate(-12) scale(${plotSize * 1.25} ${plotSize})`}
      >
        <g stroke="#2F452A" strokeWidth="0.04">
          {plots}
        </g>
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${id})`} />
    </>
  );
}
