import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { getWaitMs } from '../../sync/retryPolicy';

const TICK_MS = 1000;

/** Counts down to the next attempt of `queueItem`, and offers to make it now. */
export function RetryCountdown({ queueItem }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { sync } = useSession();
  const showError = useErrorToast();
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), TICK_MS);
    return () => clearInterval(timer);
  }, [clock]);

  const secondCount = Math.ceil(getWaitMs(queueItem, now) / 1000);
  if (secondCount === 0) return <Notice icon="refresh" text={t('result.progress.tryingNow')} />;
  const text =
    secondCount < 60
      ? t('result.progress.nextTrySeconds', { count: secondCount })
      : t('result.progress.nextTryMinutes', { count: Math.round(secondCount / 60) });

  return (
    <>
      <Notice icon="timer-outline" text={text} />
      <Button
        variant="secondary"
        icon="refresh"
        label={t('result.progress.tryNow')}
        onPress={() => sync.syncNow().catch(showError)}
      />
    </>
  );
}
