import { findCurrentFix } from './findCurrentFix';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('resolves to the fix', async () => {
  const fix = { lat: 7.3812, lng: -1.3567 };
  expect(await findCurrentFix({ getCurrentPosition: async () => fix })).toBe(fix);
});

test('resolves to null when the request rejects', async () => {
  const getCurrentPosition = () => Promise.reject(new Error('Location services are disabled'));
  expect(await findCurrentFix({ getCurrentPosition })).toBeNull();
});

test('resolves to null after 30 s without a fix', async () => {
  const result = findCurrentFix({ getCurrentPosition: () => new Promise(() => {}) });
  jest.advanceTimersByTime(30_000);
  expect(await result).toBeNull();
});
