import { useTranslation } from 'react-i18next';
import { ConditionSection } from '../../components/ConditionSection';
import { ConditionTags } from '../../components/ConditionTags';
import { ConfidenceTag } from '../../components/ConfidenceTag';
import { NotifiableNotice } from '../../components/NotifiableNotice';
import { BandExplanation } from './BandExplanation';
import { FindingCard } from './FindingCard';
import { ResultHeading } from './ResultHeading';
import { getFindingCondition } from './scanReport';

/** The likely condition. Its signs and the alternatives come before any advice to act. */
export function DiseasedResult({ scan }) {
  const { i18n } = useTranslation();
  const [topFinding, ...alternatives] = scan.findings;
  const condition = getFindingCondition(scan, topFinding, i18n.language);

  return (
    <>
      <ResultHeading scan={scan} title={condition.name}>
        <ConditionTags condition={condition}>
          <ConfidenceTag band={topFinding.band} />
        </ConditionTags>
        <BandExplanation band={topFinding.band} />
      </ResultHeading>
      <ConditionSection condition={condition} name="signs" />
      <NotifiableNotice condition={condition} />
      {alternatives.map((finding) => (
        <FindingCard key={finding.id} scan={scan} finding={finding} topCondition={condition} />
      ))}
      <ConditionSection condition={condition} name="doNow" />
      <ConditionSection condition={condition} name="prevent" />
      <ConditionSection condition={condition} name="getHelp" />
    </>
  );
}
