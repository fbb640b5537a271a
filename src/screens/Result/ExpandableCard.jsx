import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { colors, spacing } from '../../constants/theme';

/** A card whose heading shows and hides `children`. `tag` wraps below a long `title`. */
export function ExpandableCard({ caption, title, tag, children }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <View style={styles.summary}>
          <View style={styles.titles}>
            <AppText variant="secondary">{caption}</AppText>
            <AppText variant="bodyStrong">{title}</AppText>
          </View>
          {tag && <View>{tag}</View>}
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.textSecondary} />
      </Touchable>
      {isExpanded && <View style={styles.body}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  titles: { flexShrink: 1 },
  body: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
