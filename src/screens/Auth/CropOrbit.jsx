import { StyleSheet, View } from 'react-native';
import { CropIcon } from '../../components/CropIcon';
import { Logo } from '../../components/Logo';
import { colors, radius } from '../../constants/theme';

const CLOCKWISE_CROPS = ['tomato', 'cassava', 'pepper', 'cabbage', 'cocoa', 'maize'];

function getSquareStyle(size) {
  return { width: size, height: size };
}

/** The logo, circled by the six crops, in a square of `size`. */
export function CropOrbit({ size }) {
  const badgeSize = size * 0.18;
  const orbitRadius = (size - badgeSize) / 2;
  const logoTileSize = size * 0.29;

  function renderCrop(crop, index) {
    const angle = (index * 2 * Math.PI) / CLOCKWISE_CROPS.length;
    const position = {
      left: orbitRadius * (1 + Math.cos(angle)),
      top: orbitRadius * (1 + Math.sin(angle)),
    };
    return (
      <View key={crop} style={[styles.centred, styles.badge, getSquareStyle(badgeSize), position]}>
        <CropIcon crop={crop} size={badgeSize * 0.64} />
      </View>
    );
  }

  return (
    <View aria-hidden style={[styles.centred, getSquareStyle(size)]}>
      <View style={[styles.ring, getSquareStyle(orbitRadius * 2)]} />
      <View style={[styles.ring, getSquareStyle(orbitRadius * 1.26)]} />
      <View
        style={[
          styles.centred,
          styles.logoTile,
          getSquareStyle(logoTileSize),
          { borderRadius: logoTileSize / 4 },
        ]}
      >
        <Logo size={logoTileSize * 0.68} />
      </View>
      {CLOCKWISE_CROPS.map(renderCrop)}
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: colors.onDarkFaint,
    borderRadius: radius.pill,
  },
  logoTile: { backgroundColor: colors.card },
  badge: { position: 'absolute', borderRadius: radius.pill, backgroundColor: colors.tintLight },
});
