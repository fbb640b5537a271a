import { once } from 'node:events';
import http from 'node:http';
import { createWeather } from './weather';

const LOCATION = { lat: 7.38123, lng: -1.35678 };
const DAILY = {
  time: ['2027-01-10', '2027-01-11', '2027-01-12'],
  weather_code: [2, 80, 42],
  temperature_2m_max: [31.2, 28.3, 27],
  temperature_2m_min: [22.4, 21.8, 21.1],
  precipitation_sum: [0, 14.1, 22.4],
};

let server;
afterEach(() => {
  server.closeAllConnections();
  server.close();
});

/** Serves `body`, or never answers without one. Returns the adapter and the queries received. */
async function startProvider({ status = 200, body, query = '', timeoutMs }) {
  const queries = [];
  server = http.createServer((request, response) => {
    queries.push(Object.fromEntries(new URL(request.url, 'http://127.0.0.1').searchParams));
    if (body)
      response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const forecastUrl = `http://127.0.0.1:${server.address().port}/v1/forecast${query}`;
  return { weather: createWeather({ forecastUrl, timeoutMs }), queries };
}

test('requests three days for coordinates rounded to two decimals', async () => {
  const { weather, queries } = await startProvider({ body: { daily: DAILY } });
  await weather.fetchForecast(LOCATION);
  expect(queries).toEqual([
    {
      latitude: '7.38',
      longitude: '-1.36',
      daily: 'weather_code,temperature_2m_max,temperature_2m_min,precipitation_sum',
      forecast_days: '3',
      timezone: 'auto',
    },
  ]);
});

test('keeps the API key of the address', async () => {
  const { weather, queries } = await startProvider({ body: { daily: DAILY }, query: '?apikey=k1' });
  await weather.fetchForecast(LOCATION);
  expect(queries[0]).toMatchObject({ apikey: 'k1', latitude: '7.38' });
});

test('turns the parallel arrays into days', async () => {
  const { weather } = await startProvider({ body: { daily: DAILY } });
  const days = await weather.fetchForecast(LOCATION);
  expect(days[1]).toEqual({
    date: '2027-01-11',
    condition: 'rain',
    maxC: 28.3,
    minC: 21.8,
    rainMm: 14.1,
  });
});

test('keeps a day whose weather code is unknown', async () => {
  const { weather } = await startProvider({ body: { daily: DAILY } });
  expect((await weather.fetchForecast(LOCATION))[2]).toMatchObject({
    condition: 'unknown',
    maxC: 27,
  });
});

test.each([
  ['an error status', { status: 400, body: { error: true, reason: 'Invalid latitude' } }],
  ["a captive portal's page", { body: '<html>Sign in</html>' }],
  ['a missing value', { body: { daily: { ...DAILY, temperature_2m_max: [31, null, 27] } } }],
])('rejects %s as server_error', async (_, response) => {
  const { weather } = await startProvider(response);
  await expect(weather.fetchForecast(LOCATION)).rejects.toMatchObject({ kind: 'server_error' });
});

test('rejects with timeout when the provider does not answer', async () => {
  const { weather } = await startProvider({ timeoutMs: 20 });
  await expect(weather.fetchForecast(LOCATION)).rejects.toMatchObject({ kind: 'timeout' });
});

test('rejects with no_connection when the connection drops', async () => {
  const { weather } = await startProvider({});
  server.on('request', (request) => request.destroy());
  await expect(weather.fetchForecast(LOCATION)).rejects.toMatchObject({ kind: 'no_connection' });
});
