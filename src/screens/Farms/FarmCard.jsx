import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CropIcon } from '../../components/CropIcon';
import { Icon } from '../../components/Icon';
import { Tag } from '../../components/Tag';
import { colors, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompact } from '../../hooks/useIsCompact';
import { toDateString } from '../../utils/dates';
import { FarmThumbnail } from './FarmThumbnail';
import { ScanStateTag } from './ScanStateTag';

/** One farm of the list. `summary` is an item of `summariseFarms`. */
export function FarmCard({ summary, today }) {
  const { farm, fields, crops, lastScanAt, headlineScan, overdueCount } = summary;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useFormatters();
  const isCompact = useIsCompact();

  const facts = [
    fields.length > 0 ? t('farms.fieldCount', { count: fields.length }) : t('farms.noFields'),
  ];
  if (lastScanAt !== null) {
    const day = formatDay(toDateString(lastScanAt), today, { isInline: true });
    facts.push(t('farms.lastScan', { day }));
  }

  return (
    <Card
      onPress={() => navigation.navigate('FarmDetail', { farmId: farm.id })}
      style={styles.card}
    >
      <View style={styles.heading}>
        <FarmThumbnail fields={fields} size={isCompact ? 68 : 84} />
        <View style={styles.texts}>
          <AppText variant="section" numberOfLines={2}>
            {farm.name}
          </AppText>
          {farm.region && (
            <AppText variant="secondary" numberOfLines={1}>
              {farm.region}
            </AppText>
          )}
          {crops.length > 0 && (
            <View
              collapsable={false}
              role="img"
              aria-label={crops.map((crop) => t(`common.crops.${crop}`)).join(', ')}
              style={styles.crops}
            >
              {crops.map((crop) => (
                <CropIcon key={crop} crop={crop} size={26} />
              ))}
            </View>
          )}
        </View>
        <Icon name="chevron-forward" color={colors.decorativeIcon} />
      </View>
      <View style={styles.footer}>
        <AppText variant="secondary">{facts.join(' · ')}</AppText>
        {overdueCount > 0 && (
          <Tag
            tone="danger"
            icon="alarm"
            label={t('farms.overdueCount', { count: overdueCount })}
          />
        )}
        {overdueCount === 0 && headlineScan && <ScanStateTag scan={headlineScan} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  crops: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: 6 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
});
