import { useTranslation } from 'react-i18next';
import { getOutcomeAdvice } from '../../../functions/shared/catalog';
import { BulletList } from '../../components/BulletList';
import { Button } from '../../components/Button';
import { CropIcon } from '../../components/CropIcon';
import { StatementCard } from '../../components/StatementCard';
import { useCameraLauncher } from '../../hooks/useCameraLauncher';
import { getSubject } from '../../utils/scanSubject';
import { ComparisonCard } from './ComparisonCard';
import { FindingCard } from './FindingCard';
import { ResultHeading } from './ResultHeading';
import { useRescan } from './useRescan';

const REASON_TILES = {
  low_confidence: { icon: 'search', tone: 'warning' },
  low_image_quality: { icon: 'sunny', tone: 'warning' },
  crop_mismatch: { icon: 'swap-horizontal', tone: 'warning' },
  unsupported_subject: { icon: 'help', tone: 'warning' },
  unsupported_part: { icon: 'eye-off', tone: 'info' },
};

export function UnclearResult({ scan }) {
  const { t, i18n } = useTranslation();
  const openCamera = useCameraLauncher();
  const [rescan, isRescanning] = useRescan(scan);
  const { unclearReason, suggestedCrop } = scan;
  const isPartUnsupported = unclearReason === 'unsupported_part';
  const tile = suggestedCrop
    ? { children: <CropIcon crop={suggestedCrop} size={32} /> }
    : REASON_TILES[unclearReason];

  return (
    <>
      <ResultHeading scan={scan} title={t('common.outcomes.unclear')} />
      <StatementCard tile={tile} title={t(`result.unclear.${unclearReason}`)}>
        <BulletList icon="bulb-outline" lines={getOutcomeAdvice(unclearReason, i18n.language)} />
        {suggestedCrop && (
          <Button
            icon="swap-horizontal"
            label={t(`result.unclear.rescanAs.${suggestedCrop}`)}
            isBusy={isRescanning}
            onPress={rescan}
          />
        )}
        <Button
          variant={suggestedCrop ? 'secondary' : 'primary'}
          icon="camera"
          label={t(isPartUnsupported ? 'result.scanLeaf' : 'result.retake')}
          onPress={() =>
            openCamera({ ...getSubject(scan), part: isPartUnsupported ? 'leaf' : scan.part })
          }
        />
      </StatementCard>
      {scan.findings.map((finding) => (
        <FindingCard key={finding.id} scan={scan} finding={finding} />
      ))}
      {isPartUnsupported && <ComparisonCard scan={scan} />}
    </>
  );
}
