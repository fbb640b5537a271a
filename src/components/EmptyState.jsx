import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { useIsCompact } from '../hooks/useIsCompact';
import { AppText } from './AppText';
import { Button } from './Button';
import { Illustration } from './Illustration';

/** An empty, error or permission state. `action` holds the props of its one `Button`. */
export function EmptyState({ icon, tone, title, message, action }) {
  const isCompact = useIsCompact();
  return (
    <View style={styles.container}>
      <Illustration icon={icon} tone={tone} scale={isCompact ? 0.7 : 1} />
      <AppText role="heading" variant="headline" style={styles.text}>
        {title}
      </AppText>
      <AppText color={colors.textSecondary} style={styles.text}>
        {message}
      </AppText>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  action: { minWidth: 220, maxWidth: '100%', marginTop: spacing.sm },
});
