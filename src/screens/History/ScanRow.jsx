import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ConfidenceTag } from '../../components/ConfidenceTag';
import { Icon } from '../../components/Icon';
import { ScanPhoto } from '../../components/ScanPhoto';
import { Tag } from '../../components/Tag';
import { OUTCOME_STYLES, STATUS_STYLES } from '../../constants/scanStyles';
import { colors, radius, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useUserStore } from '../../hooks/useUserStore';

function ScanTag({ scan }) {
  const { t } = useTranslation();
  if (scan.status !== 'done') {
    return <Tag {...STATUS_STYLES[scan.status]} label={t(`common.statuses.${scan.status}`)} />;
  }
  if (scan.outcome === 'diseased') return <ConfidenceTag band={scan.band} />;
  const label =
    scan.outcome === 'healthy'
      ? t('history.healthy')
      : t([`history.unclear.${scan.unclearReason}`, 'history.unclear.low_confidence']);
  return <Tag {...OUTCOME_STYLES[scan.outcome]} label={label} />;
}

/** One scan in History. The store keeps an unchanged scan's identity, so its row never re-renders. */
export const ScanRow = memo(function ScanRow({ scan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime, getScanTitle } = useFormatters();
  const isCompact = useIsCompact();
  const fieldName = useUserStore((state) => state.fields.get(scan.fieldId)?.name);

  // The title of an unfinished scan already names its crop.
  const cropName = scan.status === 'done' && t(`common.crops.${scan.crop}`);
  const details = [cropName, fieldName, formatTime(scan.capturedAt)].filter(Boolean).join(' · ');

  return (
    <Card onPress={() => navigation.navigate('Result', { scanId: scan.id })} style={styles.card}>
      <ScanPhoto
        isThumbnail
        photo={scan.photos[0]}
        crop={scan.crop}
        style={[styles.photo, isCompact && styles.compactPhoto]}
      />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {getScanTitle(scan)}
        </AppText>
        <AppText variant="secondary" style={styles.details}>
          {details}
        </AppText>
        <ScanTag scan={scan} />
      </View>
      {!isCompact && <Icon name="chevron-forward" color={colors.decorativeIcon} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  photo: { width: 78, height: 78, borderRadius: radius.input },
  compactPhoto: { width: 68, height: 68 },
  texts: { flex: 1 },
  details: { marginBottom: 6 },
});
