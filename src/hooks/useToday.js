import { useEffect, useState } from 'react';
import { getMsUntilMidnight, toDateString } from '../utils/dates';
import { useServices } from './useServices';

/** Returns the device's local date as `YYYY-MM-DD`, updated at midnight and on foreground. */
export function useToday() {
  const { clock, appState } = useServices();
  const [today, setToday] = useState(() => toDateString(clock.now()));

  useEffect(() => {
    let timer;
    function scheduleUpdate() {
      clearTimeout(timer);
      timer = setTimeout(updateToday, getMsUntilMidnight(clock.now()));
    }
    function updateToday() {
      setToday(toDateString(clock.now()));
      scheduleUpdate();
    }
    scheduleUpdate();
    const unsubscribe = appState.subscribe(updateToday);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, appState]);

  return today;
}
