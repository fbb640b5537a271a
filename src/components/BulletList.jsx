import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Short `lines` of advice, each behind the same `icon`. */
export function BulletList({ lines, icon, iconColor }) {
  return (
    <View role="list" style={styles.list}>
      {lines.map((line) => (
        <View key={line} role="listitem" style={styles.item}>
          <Icon name={icon} color={iconColor} style={styles.icon} />
          <AppText style={styles.text}>{line}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  item: { flexDirection: 'row', gap: spacing.sm + 2 },
  icon: { marginTop: 1 },
  text: { flex: 1 },
});
