import { useTranslation } from 'react-i18next';
import { ConditionRow } from '../../components/ConditionRow';
import { ExpandableCard } from './ExpandableCard';

/** A collapsed list of links to catalog `conditions`. */
export function ConditionListCard({ title, conditions }) {
  const { t } = useTranslation();
  if (conditions.length === 0) return null;
  return (
    <ExpandableCard caption={title} title={t('result.problemCount', { count: conditions.length })}>
      {conditions.map((condition) => (
        <ConditionRow key={condition.key} condition={condition} />
      ))}
    </ExpandableCard>
  );
}
