import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { createFixFilter } from '../../utils/geometry/fixFilter';
import { toPosition } from '../../utils/geometry/plane';

const FIX_EXPIRY_MS = 15_000;

/**
 * Watches the position while `isEnabled`, and calls `onPosition` with each trusted one while
 * recording. `onUnavailable` is called when the watcher cannot start. Returns the latest `fix`
 * (`null` once it is stale) and `status`: 'paused', 'recording' or, after the app left the
 * foreground during a recording, 'interrupted'.
 */
export function useWalk({ isEnabled, onPosition, onUnavailable }) {
  const { appState, keepAwake, location } = useServices();
  const [status, setStatus] = useState('paused');
  const [fix, setFix] = useState(null);
  const isRecording = status === 'recording';

  const handleFix = useEffectEvent((newFix, isTrusted) => {
    setFix(newFix);
    if (isTrusted && isRecording) onPosition(toPosition(newFix));
  });
  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const acceptFix = createFixFilter();
    const watcher = location
      .watchPosition((newFix) => handleFix(newFix, acceptFix(newFix)))
      .catch(() => reportUnavailable());
    return () => {
      watcher.then((stopWatching) => stopWatching?.());
    };
  }, [isEnabled, location]);

  useEffect(() => {
    if (!fix) return undefined;
    const timer = setTimeout(() => setFix(null), FIX_EXPIRY_MS);
    return () => clearTimeout(timer);
  }, [fix]);

  useEffect(() => {
    if (!isRecording) return undefined;
    keepAwake.activate();
    const unsubscribe = appState.subscribe((isActive) => !isActive && setStatus('interrupted'));
    return () => {
      unsubscribe();
      keepAwake.deactivate();
    };
  }, [isRecording, appState, keepAwake]);

  return {
    status,
    isRecording,
    fix: isEnabled ? fix : null,
    startRecording: () => setStatus('recording'),
    pauseRecording: () => setStatus('paused'),
  };
}
