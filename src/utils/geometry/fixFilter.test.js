import { buildFix } from '../../../tests/support/testPlane';
import { createFixFilter, rateAccuracy } from './fixFilter';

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
  [0, 1, 2].forEach((second) => acceptFix(buildFix([second, 0], second)));
  expect(acceptFix(buildFix([3, 0], 3, 35))).toBe(false);
});

test('drops a wrong first fix', () => {
  expect(filterTrack([400, 1, 2, 3, 4])).toEqual([3, 4]);
});

test('drops a burst of jumps that report a good accuracy', () => {
  expect(filterTrack([0, 1, 2, 80, 81, 82, 6, 7, 8])).toEqual([2, 7, 8]);
});

test('follows a jump that eight fixes confirm', () => {
  expect(filterTrack([0, 1, 2, 300, 301, 302, 303, 304, 305, 306, 307])).toEqual([2, 307]);
});
