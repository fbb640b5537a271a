import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Lays out a form control with its label above, and its error or hint below. */
export function FormField({ label, error, hint, children, style }) {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {label && <AppText variant="secondaryStrong">{label}</AppText>}
      {children}
      {error ? (
        <View role="alert" style={styles.error}>
          <Icon name="alert-circle" size={18} color={colors.danger} />
          <AppText variant="secondary" color={colors.danger} style={styles.errorText}>
            {error}
          </AppText>
        </View>
      ) : null}
      {hint ? <AppText variant="secondary">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorText: { flex: 1 },
});
