import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/** Returns whether the calling screen is focused and the app is in the foreground. */
export function useIsScreenActive() {
  const { appState } = useServices();
  const isFocused = useIsFocused();
  const [isInForeground, setIsInForeground] = useState(true);
  useEffect(() => appState.subscribe(setIsInForeground), [appState]);
  return isFocused && isInForeground;
}
