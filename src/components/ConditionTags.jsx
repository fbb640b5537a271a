import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tag } from './Tag';

const URGENCY_TONES = { today: 'danger', this_week: 'warning', monitor: 'info' };

/** A wrapping row of tags: `children`, then the cause and urgency of `condition` if it has them. */
export function ConditionTags({ condition, children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.tags}>
      {children}
      {condition?.cause && <Tag label={t(`guide.causes.${condition.cause}`)} />}
      {condition?.urgency && (
        <Tag
          tone={URGENCY_TONES[condition.urgency]}
          label={t(`guide.urgencies.${condition.urgency}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
