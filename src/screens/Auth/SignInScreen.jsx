import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { GreenGradient } from '../../components/GreenGradient';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { colors, spacing } from '../../constants/theme';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useOverlays } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import { useSessionManager } from '../../hooks/useSession';
import { CropOrbit } from './CropOrbit';

function Benefit({ icon, text }) {
  return (
    <View style={styles.benefit}>
      <Icon name={icon} />
      <AppText style={styles.fill}>{text}</AppText>
    </View>
  );
}

export function SignInScreen() {
  const { t } = useTranslation();
  const { signIn } = useSessionManager();
  const { crashReporter } = useServices();
  const { showToast } = useOverlays();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isCompact = useIsCompact();
  const [status, setStatus] = useState('idle');

  async function startSignIn() {
    setStatus('busy');
    try {
      const result = await signIn();
      if (result === 'cancelled')
        showToast({ message: t('auth.cancelled'), icon: 'information-circle' });
      setStatus('idle');
    } catch (error) {
      crashReporter.captureError(error);
      setStatus('failed');
    }
  }

  const orbitSize = Math.min(width - 2 * spacing.lg, height * (isCompact ? 0.32 : 0.44));
  return (
    <View style={styles.fill}>
      <StatusBar style="light" />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.hero}>
          <GreenGradient endColor={colors.accent} />
          <View style={{ marginTop: insets.top + spacing.sm, marginBottom: spacing.sm }}>
            <CropOrbit size={orbitSize} />
          </View>
        </View>
        <View style={[styles.introduction, isCompact && styles.compactIntroduction]}>
          <AppText role="heading" variant="title" style={styles.name}>
            {t('common.appName')}
          </AppText>
          <AppText color={colors.textSecondary} style={!isCompact && styles.description}>
            {t('auth.description')}
          </AppText>
          <Benefit icon="cloud-offline-outline" text={t('auth.worksOffline')} />
          <Benefit icon="lock-closed-outline" text={t('auth.staysPrivate')} />
        </View>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>
        {status === 'failed' && (
          <Notice role="alert" tone="danger" icon="cloud-offline" text={t('auth.unreachable')} />
        )}
        <Button
          icon="logo-google"
          label={t('auth.signIn')}
          isBusy={status === 'busy'}
          onPress={startSignIn}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderBottomLeftRadius: 36,
    borderBottomRightRadius: 36,
  },
  introduction: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.xl * 2 },
  compactIntroduction: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  name: { fontSize: 34, lineHeight: 40 },
  description: { marginBottom: spacing.sm, fontSize: 18, lineHeight: 25 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
});
