import { Failure } from '../utils/failures';

const DAY_COUNT = 3;
const DEFAULT_TIMEOUT_MS = 8000;
const DAILY_VARIABLES = 'weather_code,temperature_2m_max,temperature_2m_min,precipitation_sum';

const WMO_CODES = {
  clear: [0, 1],
  partly_cloudy: [2],
  cloudy: [3],
  fog: [45, 48],
  drizzle: [51, 53, 55, 56, 57],
  rain: [61, 63, 65, 66, 67, 80, 81, 82],
  snow: [71, 73, 75, 77, 85, 86],
  thunderstorm: [95, 96, 99],
};

function getCondition(code) {
  return Object.keys(WMO_CODES).find((name) => WMO_CODES[name].includes(code)) ?? 'unknown';
}

function buildUrl(forecastUrl, { lat, lng }) {
  const url = new URL(forecastUrl);
  // Two decimals are about 1 km, so the provider does not learn where a field is.
  url.searchParams.set('latitude', lat.toFixed(2));
  url.searchParams.set('longitude', lng.toFixed(2));
  url.searchParams.set('daily', DAILY_VARIABLES);
  url.searchParams.set('forecast_days', String(DAY_COUNT));
  url.searchParams.set('timezone', 'auto');
  return url.toString();
}

function parseDay(daily, index) {
  const day = {
    date: daily.time[index],
    condition: getCondition(daily.weather_code[index]),
    maxC: daily.temperature_2m_max[index],
    minC: daily.temperature_2m_min[index],
    rainMm: daily.precipitation_sum[index],
  };
  if (typeof day.date !== 'string' || ![day.maxC, day.minC, day.rainMm].every(Number.isFinite)) {
    throw new TypeError(`Incomplete forecast day: index=${index}`);
  }
  return day;
}

/** Creates the Open-Meteo adapter. `forecastUrl` is the `/v1/forecast` address, with any API key. */
export function createWeather({ forecastUrl, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  /** Resolves to three `{ date, condition, maxC, minC, rainMm }`, or rejects with a `Failure`. */
  async function fetchForecast(location) {
    const signal = AbortSignal.timeout(timeoutMs);
    let response;
    try {
      response = await fetch(buildUrl(forecastUrl, location), { signal });
      if (!response.ok) throw new Error(`Unexpected response: status=${response.status}`);
      const { daily } = await response.json();
      return Array.from({ length: DAY_COUNT }, (_, index) => parseDay(daily, index));
    } catch (cause) {
      const kind = response ? 'server_error' : 'no_connection';
      throw new Failure(signal.aborted ? 'timeout' : kind, 'Forecast request failed', { cause });
    }
  }

  return { fetchForecast };
}
