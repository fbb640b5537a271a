import { buildFix } from '../../../tests/support/testPlane';
import { createFixFilter, rateAccuracy } from './fixFilter';

const SETTLING_TRACK = [0, 1, 2, 3, 4, 5, 6, 7];

/** Returns which of the fixes, one a second at `x` metres east, are accepted. */
function filterTrack(eastings) {
  const acceptFix = createFixFilter();
  return eastings.filter((x, second) => acceptFix(buildFix([x, 0], second)));
}

test.each([
  [4, 'good'],
  [12, 'fair'],
  [21, 'poor'],
  [null, 'poor'],
  [-1, 'poor'],
])('rates an accuracy of %s m as %s', (accuracyM, expectedRating) => {
  expect(rateAccuracy(accuracyM)).toBe(expectedRating);
});

test('drops an inaccurate fix', () => {
  const acceptFix = createFixFilter();
  SETTLING_TRACK.forEach((x, second) => acceptFix(buildFix([x, 0], second)));
  expect(acceptFix(buildFix([8, 0], 8, 35))).toBe(false);
});

test('drops wrong first fixes', () => {
  expect(filterTrack([400, 401, 402, 403, ...SETTLING_TRACK, 8])).toEqual([7, 8]);
});

test('drops a burst of jumps that report a good accuracy', () => {
  expect(filterTrack([...SETTLING_TRACK, 80, 81, 82, 11, 12, 13])).toEqual([7, 12, 13]);
});

test('follows a jump that eight fixes confirm', () => {
  expect(filterTrack([...SETTLING_TRACK, ...SETTLING_TRACK.map((x) => x + 300)])).toEqual([7, 307]);
});
