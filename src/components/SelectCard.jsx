import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconTile } from './IconTile';

/** Shows the current `value` of a choice that `onPress` changes in a sheet or picker. */
export function SelectCard({ icon, leading, label, value, onPress }) {
  return (
    <Card aria-label={`${label}, ${value}`} onPress={onPress} style={styles.card}>
      {leading ?? <IconTile icon={icon} />}
      <View style={styles.texts}>
        <AppText variant="secondary">{label}</AppText>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {value}
        </AppText>
      </View>
      <Icon name="chevron-down" color={colors.textSecondary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
});
