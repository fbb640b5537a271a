import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useFormatters } from '../hooks/useFormatters';
import { useOverlays } from '../hooks/useOverlays';
import { useSession } from '../hooks/useSession';
import { navigationRef } from './navigationRef';

// A toast that navigates away would interrupt the camera or a boundary walk.
const UNINTERRUPTED_ROUTES = ['Camera', 'FieldEditor'];

/** Returns a scan that was in this phone's queue in `previousState` and is done in `state`. */
function findFinishedScan(state, previousState) {
  if (state.scans === previousState.scans) return undefined;
  return [...previousState.queue.keys()]
    .filter((id) => previousState.scans.has(id) && previousState.scans.get(id).status !== 'done')
    .map((id) => state.scans.get(id))
    .find((scan) => scan?.status === 'done');
}

/** Announces connection changes, and shows a toast that opens a queued scan once it is done. */
export function useSyncAnnouncements() {
  const { t } = useTranslation();
  const { store } = useSession();
  const { showToast } = useOverlays();
  const { getScanTitle } = useFormatters();

  useEffect(() => {
    function announceResult(scan) {
      const route = navigationRef.getCurrentRoute();
      const isOnScreen = route?.name === 'Result' && route.params.scanId === scan.id;
      if (isOnScreen || UNINTERRUPTED_ROUTES.includes(route?.name)) return;
      showToast({
        message: t('common.resultReady', { title: getScanTitle(scan) }),
        icon: 'leaf',
        action: {
          label: t('common.view'),
          onPress: () => navigationRef.navigate('Result', { scanId: scan.id }),
        },
      });
    }

    return store.subscribe((state, previousState) => {
      const { isOnline } = state.sync;
      if (isOnline !== previousState.sync.isOnline) {
        AccessibilityInfo.announceForAccessibility(
          t(isOnline ? 'common.backOnline' : 'common.noSignal'),
        );
      }
      const finishedScan = findFinishedScan(state, previousState);
      if (finishedScan) announceResult(finishedScan);
    });
  }, [store, t, showToast, getScanTitle]);
}
