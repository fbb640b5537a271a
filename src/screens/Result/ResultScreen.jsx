import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useCameraLauncher } from '../../hooks/useCameraLauncher';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useOverlays } from '../../hooks/useOverlays';
import { useActions, useUserStore } from '../../hooks/useUserStore';
import { getSubject } from '../../utils/scanSubject';
import { DiseasedResult } from './DiseasedResult';
import { HealthyResult } from './HealthyResult';
import { PendingResult } from './PendingResult';
import { RecordActions } from './RecordActions';
import { ResultLayout } from './ResultLayout';
import { ResultLinks } from './ResultLinks';
import { ScanNotes } from './ScanNotes';
import { UnclearResult } from './UnclearResult';

const OUTCOME_VIEWS = { diseased: DiseasedResult, healthy: HealthyResult, unclear: UnclearResult };

function ScanResult({ scanId, onBack }) {
  const { t } = useTranslation();
  const { deleteScan } = useActions();
  const { requestConfirmation, showToast } = useOverlays();
  const isCompact = useIsCompact();
  const openCamera = useCameraLauncher();
  const [runTask] = useExclusiveTask();
  // Keeps a scan that the user deletes on the screen while the screen slides away.
  const [departingScan, setDepartingScan] = useState(null);
  const scan = useUserStore((state) => state.scans.get(scanId)) ?? departingScan;

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('result.delete.title'),
      message: t('result.delete.message'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    setDepartingScan(scan);
    await deleteScan(scanId);
    onBack();
    showToast({ message: t('result.delete.done'), icon: 'trash-outline' });
  }

  if (!scan) {
    return (
      <Screen title={t('scan.title')} onBack={onBack}>
        <EmptyState
          icon="trash-outline"
          tone="neutral"
          title={t('result.missing.title')}
          message={t('result.missing.message')}
          action={{ label: t('result.missing.action'), onPress: onBack }}
        />
      </Screen>
    );
  }

  const Outcome = scan.status === 'done' ? OUTCOME_VIEWS[scan.outcome] : PendingResult;
  const recordActions = <RecordActions scan={scan} />;
  return (
    <ResultLayout
      scan={scan}
      onBack={onBack}
      onDelete={() => runTask(confirmDeletion)}
      onScanAnother={() => openCamera(getSubject(scan))}
      pinnedActions={!isCompact && recordActions}
    >
      <Outcome scan={scan} />
      {isCompact && recordActions}
      <ScanNotes scanId={scanId} />
      <ResultLinks scan={scan} />
    </ResultLayout>
  );
}

export function ResultScreen({ navigation, route }) {
  const { scanId } = route.params;
  // A toast or a rescan changes `scanId` in place, and no state of the earlier scan may remain.
  return <ScanResult key={scanId} scanId={scanId} onBack={() => navigation.goBack()} />;
}
