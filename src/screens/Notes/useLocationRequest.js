import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { findCurrentFix } from '../../utils/findCurrentFix';

/**
 * Returns `{ status, requestLocation }`. `requestLocation` asks for the permission, then passes one
 * fix to `onFix`. `status` is `idle`, `asking`, `locating`, `denied` or `unavailable`.
 */
export function useLocationRequest(onFix) {
  const { location, appState } = useServices();
  const [status, setStatus] = useState('idle');
  const reportFix = useEffectEvent(onFix);

  useEffect(() => {
    if (status !== 'locating') return undefined;
    let isCurrent = true;
    findCurrentFix(location).then((fix) => {
      if (!isCurrent) return;
      setStatus(fix ? 'idle' : 'unavailable');
      if (fix) reportFix(fix);
    });
    return () => {
      isCurrent = false;
    };
  }, [status, location]);

  // The user may come back from the phone's settings with the permission granted.
  useEffect(() => {
    if (status !== 'denied') return undefined;
    return appState.subscribe(async (isActive) => {
      if (isActive && (await location.getPermission()).granted) setStatus('locating');
    });
  }, [status, location, appState]);

  function requestLocation() {
    setStatus('asking');
    location.requestPermission().then(
      ({ granted }) => setStatus(granted ? 'locating' : 'denied'),
      () => setStatus('unavailable'),
    );
  }

  return { status, requestLocation };
}
