import { useTranslation } from 'react-i18next';
import { getOutcomeAdvice, listConditions } from '../../../functions/shared/catalog';
import { BulletList } from '../../components/BulletList';
import { ConditionTags } from '../../components/ConditionTags';
import { ConfidenceTag } from '../../components/ConfidenceTag';
import { StatementCard } from '../../components/StatementCard';
import { Tag } from '../../components/Tag';
import { BandExplanation } from './BandExplanation';
import { ConditionListCard } from './ConditionListCard';
import { ResultHeading } from './ResultHeading';

export function HealthyResult({ scan }) {
  const { t, i18n } = useTranslation();
  const [statement, ...advice] = getOutcomeAdvice('healthy', i18n.language);
  const conditions = listConditions(scan.crop, i18n.language, scan.part);

  return (
    <>
      <ResultHeading scan={scan} title={t('common.outcomes.healthy')}>
        <ConditionTags>
          <ConfidenceTag band={scan.band} />
          <Tag tone="success" icon="checkmark-circle" label={t('result.healthy.tag')} />
        </ConditionTags>
        <BandExplanation band={scan.band} />
      </ResultHeading>
      <StatementCard tile={{ icon: 'leaf', tone: 'success' }} title={statement}>
        <BulletList icon="eye-outline" lines={advice} />
      </StatementCard>
      <ConditionListCard
        title={t('result.healthy.checked')}
        conditions={conditions.filter((condition) => condition.isDetected)}
      />
    </>
  );
}
