import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile } from './IconTile';

/** A card that opens with a tile and one statement. `tile` holds the props of its `IconTile`. */
export function StatementCard({ tile, title, children }) {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile size={44} {...tile} />
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
