import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getAnalysedPart } from '../../../functions/shared/crops';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { StatementCard } from '../../components/StatementCard';
import { spacing } from '../../constants/theme';
import { useCameraLauncher } from '../../hooks/useCameraLauncher';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useFormatters } from '../../hooks/useFormatters';
import { useActions, useUserStore } from '../../hooks/useUserStore';
import { getSubject } from '../../utils/scanSubject';
import { ComparisonCard } from './ComparisonCard';
import { ProgressSteps } from './ProgressSteps';
import { ResultHeading } from './ResultHeading';
import { RetryCountdown } from './RetryCountdown';
import { getProgressState } from './scanReport';

// Sending the same files again rarely cures these.
const PHOTO_FAILURES = ['invalid_image', 'missing_photo'];

function FailureCard({ scan }) {
  const { t } = useTranslation();
  const { retryScan } = useActions();
  const openCamera = useCameraLauncher();
  const [runTask] = useExclusiveTask();
  const isPhotoFailure = PHOTO_FAILURES.includes(scan.failureReason);

  return (
    <StatementCard
      tile={{ icon: 'alert-circle', tone: 'danger' }}
      title={t([`common.failures.${scan.failureReason}`, 'common.failures.unknown'])}
    >
      {isPhotoFailure && (
        <Button
          icon="camera"
          label={t('result.retake')}
          onPress={() => openCamera(getSubject(scan))}
        />
      )}
      <Button
        variant={isPhotoFailure ? 'secondary' : 'primary'}
        icon="refresh"
        label={t('common.retry')}
        onPress={() => runTask(() => retryScan(scan.id))}
      />
    </StatementCard>
  );
}

/** A scan without a result: its progress or its failure, and the catalog to compare with. */
export function PendingResult({ scan }) {
  const { t } = useTranslation();
  const { getScanSubject } = useFormatters();
  const queueItem = useUserStore((state) => state.queue.get(scan.id));
  const isOnline = useUserStore((state) => state.sync.isOnline);
  const state = getProgressState(scan, queueItem, isOnline);

  return (
    <>
      <ResultHeading
        scan={scan}
        title={t(`result.progress.${state}.title`)}
        message={t(`result.progress.${state}.message`)}
      />
      {state === 'failed' ? (
        <FailureCard scan={scan} />
      ) : (
        <Card style={styles.progress}>
          <ProgressSteps status={state === 'offline' ? 'queued' : scan.status} state={state} />
          {state === 'retrying' && <RetryCountdown queueItem={queueItem} />}
        </Card>
      )}
      {getAnalysedPart(scan.crop, scan.part) === null && (
        <Notice text={t('scan.unsupportedPart', { subject: getScanSubject(scan) })} />
      )}
      <ComparisonCard scan={scan} />
    </>
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.md } });
