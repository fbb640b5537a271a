import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CropIcon } from '../../components/CropIcon';
import { GreenGradient } from '../../components/GreenGradient';
import { colors, MIN_TOUCH_SIZE, radius, spacing } from '../../constants/theme';
import { useIsCompact } from '../../hooks/useIsCompact';

/** Invites a scan, which needs no farm. */
export function ScanPromptCard({ crop = 'maize' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const badgeSize = isCompact ? 60 : 96;

  return (
    <View style={styles.card}>
      <GreenGradient />
      <View style={[styles.content, isCompact && styles.compactContent]}>
        <View style={styles.texts}>
          <AppText variant={isCompact ? 'section' : 'headline'} color={colors.onDark}>
            {t('farms.scanCard.title')}
          </AppText>
          <AppText variant="secondary" color={colors.onDark}>
            {t('farms.scanCard.message')}
          </AppText>
          <Button
            variant="white"
            icon="camera"
            label={t('farms.scanCard.action')}
            onPress={() => navigation.navigate('Scan')}
            style={styles.button}
          />
        </View>
        <View style={[styles.badge, { width: badgeSize, height: badgeSize }]}>
          <CropIcon crop={crop} size={badgeSize * 0.68} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radius.hero },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: 20 },
  compactContent: { padding: spacing.lg },
  texts: { flex: 1, alignItems: 'flex-start' },
  button: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', marginTop: spacing.md },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.tintLight,
  },
});
