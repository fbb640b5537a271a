import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listConditions } from '../../../functions/shared/catalog';
import { getAnalysedPart } from '../../../functions/shared/crops';
import { BulletList } from '../../components/BulletList';
import { Card } from '../../components/Card';
import { ConditionRow } from '../../components/ConditionRow';
import { colors, spacing } from '../../constants/theme';

const SHORT_LIST_LENGTH = 4;

/**
 * The catalog's problems of the scanned part. No engine checks an unsupported part, so there the
 * list is complete and shows every sign.
 */
export function ComparisonCard({ scan }) {
  const { t, i18n } = useTranslation();
  const conditions = listConditions(scan.crop, i18n.language, scan.part);

  if (getAnalysedPart(scan.crop, scan.part) === null) {
    return (
      <Card title={t('result.compareSigns')}>
        {conditions.map((condition) => (
          <View key={condition.key} style={styles.condition}>
            <ConditionRow condition={condition} subtitle={null} />
            <BulletList icon="eye-outline" lines={condition.signs} />
          </View>
        ))}
      </Card>
    );
  }
  return (
    <Card
      title={t(scan.status === 'failed' ? 'result.compareSigns' : 'result.compareWhileWaiting')}
    >
      {conditions.slice(0, SHORT_LIST_LENGTH).map((condition) => (
        <ConditionRow key={condition.key} condition={condition} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  condition: { paddingBottom: spacing.xs, borderTopWidth: 1, borderTopColor: colors.divider },
});
