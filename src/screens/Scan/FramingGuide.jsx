import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { colors, radius, spacing } from '../../constants/theme';

const CORNER_RADIUS = radius.hero;
const CORNER_LENGTH = 30;

/** Returns the path of the rounded square, and that of its four corner marks. */
function buildPaths({ left, top, width }) {
  const right = left + width;
  const bottom = top + width;
  const arc = `A${CORNER_RADIUS} ${CORNER_RADIUS} 0 0 1`;
  // Clockwise from the top left: the ends of each corner's arc, and the direction that enters it.
  const corners = [
    { from: [left, top + CORNER_RADIUS], to: [left + CORNER_RADIUS, top], x: 0, y: -1 },
    { from: [right - CORNER_RADIUS, top], to: [right, top + CORNER_RADIUS], x: 1, y: 0 },
    { from: [right, bottom - CORNER_RADIUS], to: [right - CORNER_RADIUS, bottom], x: 0, y: 1 },
    { from: [left + CORNER_RADIUS, bottom], to: [left, bottom - CORNER_RADIUS], x: -1, y: 0 },
  ];
  const marks = corners.map(({ from, to, x, y }) => {
    const [entryX, entryY] = [x * CORNER_LENGTH, y * CORNER_LENGTH];
    return `M${from[0] - entryX} ${from[1] - entryY}L${from}${arc} ${to}l${-entryY} ${entryX}`;
  });
  return {
    square: `M${corners.map(({ from, to }) => `${from}${arc} ${to}`).join('L')}Z`,
    marks: marks.join(''),
  };
}

/** Shades everything outside the square `guide`, which is what the engine analyses. */
export function FramingGuide({ guide, hint }) {
  const paths = buildPaths(guide);
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg aria-hidden width="100%" height="100%">
        <Path d={`M0 0H9999V9999H0Z${paths.square}`} fillRule="evenodd" fill={colors.photoShade} />
        <Path
          d={paths.marks}
          fill="none"
          stroke={colors.onDark}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
      <View style={[styles.hintArea, { height: guide.top - spacing.md }]}>
        <AppText
          variant="bodyStrong"
          color={colors.onDark}
          maxFontSizeMultiplier={1.3}
          numberOfLines={2}
          style={styles.hint}
        >
          {hint}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  hintArea: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  hint: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    textAlign: 'center',
    textShadowColor: colors.dark,
    textShadowRadius: 4,
  },
});
