import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CropIcon } from '../../components/CropIcon';
import { IconTile } from '../../components/IconTile';
import { spacing } from '../../constants/theme';
import { useIsCompact } from '../../hooks/useIsCompact';
import { ScanStateTag } from './ScanStateTag';

/** One field of a farm, with the state of its latest scan. */
export function FieldCard({ field, description, latestScan, onPress }) {
  const isCompact = useIsCompact();
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconTile>
        <CropIcon crop={field.crop} size={32} />
      </IconTile>
      <View style={styles.texts}>
        <View style={styles.heading}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {field.name}
          </AppText>
          {!isCompact && <ScanStateTag scan={latestScan} />}
        </View>
        <AppText variant="secondary">{description}</AppText>
        {isCompact && <ScanStateTag scan={latestScan} style={styles.stackedTag} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  stackedTag: { marginTop: spacing.xs },
});
