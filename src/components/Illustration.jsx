import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { colors, radius, shadows, tones } from '../constants/theme';
import { Icon } from './Icon';

const SCENE_WIDTH = 200;
const SCENE_HEIGHT = 150;

function Seedling({ transform }) {
  return (
    <G transform={transform}>
      <Path d="M0 0v-24" stroke={colors.primary} strokeWidth="3" strokeLinecap="round" />
      <Path d="M0-12c-12 0-18-7-18-17 12 0 18 6 18 17z" fill="#4ADE80" />
      <Path d="M0-20c0-13 7-20 20-20 0 12-7 20-20 20z" fill={colors.accent} />
    </G>
  );
}

/** The field scene of an empty state, with the state's `icon` on a tile in its centre. */
export function Illustration({ icon, tone = 'success', scale = 1 }) {
  const tileSize = 76 * scale;
  return (
    <View
      aria-hidden
      style={[styles.scene, { width: SCENE_WIDTH * scale, height: SCENE_HEIGHT * scale }]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
        style={StyleSheet.absoluteFill}
      >
        <Circle cx="100" cy="72" r="68" fill={tones[tone].background} />
        <Circle cx="156" cy="28" r="14" fill="#FDE68A" />
        <Path d="M22 46a9 9 0 0 1 3-17 13 13 0 0 1 24-2 10 10 0 0 1 5 19z" fill={colors.divider} />
        <Ellipse cx="100" cy="134" rx="92" ry="14" fill="#BBF7D0" />
        <Path
          d="M52 139c14-4 28-5 40-5M108 134c14 0 28 1 40 5M84 142h32"
          stroke="#86EFAC"
          strokeWidth="3"
          strokeLinecap="round"
          fill="none"
        />
        <Seedling transform="translate(32 133)" />
        <Seedling transform="translate(168 133) scale(-0.8 0.8)" />
      </Svg>
      <View style={[styles.tile, { width: tileSize, height: tileSize }]}>
        <Icon
          name={icon}
          size={tileSize / 2}
          color={tone === 'success' ? colors.accent : tones[tone].text}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignItems: 'center', justifyContent: 'center' },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.hero,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
});
