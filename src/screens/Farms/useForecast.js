import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { useUserStore } from '../../hooks/useUserStore';

const LOADING = { status: 'loading' };
const UNAVAILABLE = { status: 'unavailable' };

/**
 * Returns `{ status, days }` for the centre of `farm`. `status` is 'loading', 'ready' or, when
 * offline, without a centre or after any failure, 'unavailable'.
 */
export function useForecast({ centroidLat: lat, centroidLng: lng }) {
  const { weather } = useServices();
  const isOnline = useUserStore((state) => state.sync.isOnline);
  const today = useToday();
  const [forecast, setForecast] = useState(LOADING);
  const canFetch = isOnline && lat !== null;

  useEffect(() => {
    if (!canFetch) return undefined;
    let isCurrent = true;
    weather
      .fetchForecast({ lat, lng })
      .then(
        (days) => ({ status: 'ready', days }),
        () => UNAVAILABLE,
      )
      .then((result) => isCurrent && setForecast(result));
    return () => {
      isCurrent = false;
    };
  }, [weather, canFetch, lat, lng, today]);

  return canFetch ? forecast : UNAVAILABLE;
}
