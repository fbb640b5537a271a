import { StyleSheet, View } from 'react-native';
import { colors, radius, tones } from '../constants/theme';
import { Icon } from './Icon';

/** A tinted square that holds an Ionicon (`icon`) or an illustration (`children`). */
export function IconTile({ icon, tone, size = 48, children }) {
  const { background, text } = tones[tone] ?? {
    background: colors.tintLight,
    text: colors.primary,
  };
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: background }]}>
      {icon ? <Icon name={icon} size={size / 2} color={text} /> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.button },
});
