import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, spacing } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useServices } from '../hooks/useServices';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';

/**
 * Asks for a confirmation. It is an overlay, not a `Modal`, because iOS refuses to present a modal
 * while a sheet is being dismissed.
 */
export function ConfirmDialog({ request, onAnswer }) {
  const { t } = useTranslation();
  const { backButton } = useServices();
  const insets = useSafeAreaInsets();
  const { title, message, confirmLabel, cancelLabel, alternativeLabel } = request;
  const { icon = 'trash-outline', isDestructive = true } = request;

  useAnnouncement(`${title} ${message}`);
  useEffect(() => {
    Keyboard.dismiss();
    return backButton.subscribe(() => onAnswer(false));
  }, [backButton, onAnswer]);

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.backdrop,
        { paddingTop: insets.top + spacing.lg, paddingBottom: insets.bottom + spacing.lg },
      ]}
    >
      <View role="alertdialog" aria-modal aria-label={title} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <IconTile icon={icon} tone={isDestructive ? 'danger' : 'success'} />
          <AppText role="heading" variant="headline" maxFontSizeMultiplier={1.6}>
            {title}
          </AppText>
          <AppText color={colors.textMuted}>{message}</AppText>
        </ScrollView>
        <View style={styles.buttons}>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
          {alternativeLabel && (
            <Button
              variant="secondary"
              label={alternativeLabel}
              onPress={() => onAnswer('alternative')}
            />
          )}
          <Button
            variant="neutral"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onAnswer(false)}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.scrim,
  },
  dialog: { flexShrink: 1, borderRadius: radius.hero, backgroundColor: colors.card },
  content: { gap: spacing.sm, padding: 20, paddingBottom: spacing.sm },
  buttons: { gap: spacing.sm, padding: 20, paddingTop: spacing.sm },
});
