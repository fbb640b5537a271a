import { getScanLocation } from './photoLocation';

const MINUTE_MS = 60_000;
const FIX = { lat: 7.38, lng: -1.36, timestamp: 100 * MINUTE_MS };
const NO_LOCATION = { lat: null, lng: null };

test('prefers the location stored with a photo to a later fix', () => {
  const photo = { takenAt: FIX.timestamp, location: { lat: 1, lng: 2 } };
  expect(getScanLocation([photo], FIX)).toEqual({ lat: 1, lng: 2 });
});

test('uses a fix that arrived shortly after the shutter', () => {
  const photo = { takenAt: FIX.timestamp - MINUTE_MS, location: null };
  expect(getScanLocation([photo], FIX)).toEqual({ lat: 7.38, lng: -1.36 });
});

test.each([
  ['before', 10],
  ['after', -10],
])('ignores a fix from 10 minutes %s the shutter', (_, offsetMinutes) => {
  const photo = { takenAt: FIX.timestamp + offsetMinutes * MINUTE_MS, location: null };
  expect(getScanLocation([photo], FIX)).toEqual(NO_LOCATION);
});

test('gives a scan of gallery photos no location', () => {
  expect(getScanLocation([{ takenAt: null, location: null }], FIX)).toEqual(NO_LOCATION);
});
