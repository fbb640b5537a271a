import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listConditions } from '../../../functions/shared/catalog';
import { getPartsForCrop } from '../../../functions/shared/crops';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ConditionRow } from '../../components/ConditionRow';
import { CropIcon } from '../../components/CropIcon';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { TreatmentBanner } from '../../components/TreatmentBanner';
import { spacing } from '../../constants/theme';

function ConditionGroup({ title, hint, conditions }) {
  if (conditions.length === 0) return null;
  return (
    <Card title={title}>
      {hint && <AppText variant="secondary">{hint}</AppText>}
      {conditions.map((condition) => (
        <ConditionRow key={condition.key} hasTile condition={condition} />
      ))}
    </Card>
  );
}

/** Every problem of one crop in the offline catalog, optionally narrowed to one part. */
export function GuideScreen({ navigation, route }) {
  const { t, i18n } = useTranslation();
  const { crop } = route.params;
  const [part, setPart] = useState(route.params.part ?? null);
  const conditions = listConditions(crop, i18n.language, part);

  return (
    <Screen
      title={t(`guide.titles.${crop}`)}
      subtitle={t('result.problemCount', { count: conditions.length })}
      onBack={() => navigation.goBack()}
      action={
        <View style={styles.cropTile}>
          <IconTile>
            <CropIcon crop={crop} size={34} />
          </IconTile>
        </View>
      }
      footer={<TreatmentBanner />}
    >
      <View role="radiogroup" aria-label={t('scan.part')} style={styles.parts}>
        {[null, ...getPartsForCrop(crop)].map((value) => (
          <Chip
            key={value}
            label={value ? t(`common.parts.${value}`, { context: crop }) : t('guide.allParts')}
            isSelected={value === part}
            onPress={() => setPart(value)}
            style={styles.part}
          />
        ))}
      </View>
      <ConditionGroup
        title={t('guide.detected')}
        conditions={conditions.filter((condition) => condition.isDetected)}
      />
      <ConditionGroup
        title={t('guide.undetected')}
        hint={t('guide.undetectedHint')}
        conditions={conditions.filter((condition) => !condition.isDetected)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cropTile: { marginHorizontal: spacing.md },
  parts: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  part: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.sm },
});
