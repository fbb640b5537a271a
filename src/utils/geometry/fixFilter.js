import { getDistanceM, toPosition } from './plane';

const MAX_GOOD_ACCURACY_M = 6;
const MAX_USABLE_ACCURACY_M = 20;
const MAX_WALKING_SPEED_M_PER_S = 3;
const JITTER_ALLOWANCE_M = 10;
const MAX_FIX_GAP_MS = 10_000;

// The number of consecutive fixes that must agree with each other before one is accepted.
const RUN_LENGTH_TO_CONTINUE = 2;
const RUN_LENGTH_TO_LOCATE = 8;

/** Returns 'good', 'fair' or 'poor'. A poor fix, which includes an unknown accuracy, is unusable. */
export function rateAccuracy(accuracyM) {
  if (accuracyM === null || accuracyM < 0 || accuracyM > MAX_USABLE_ACCURACY_M) return 'poor';
  return accuracyM <= MAX_GOOD_ACCURACY_M ? 'good' : 'fair';
}

function isReachable(startFix, endFix) {
  const elapsedS = (endFix.timestamp - startFix.timestamp) / 1000;
  const distanceM = getDistanceM(toPosition(startFix), toPosition(endFix));
  return distanceM <= JITTER_ALLOWANCE_M + MAX_WALKING_SPEED_M_PER_S * elapsedS;
}

/**
 * Returns `acceptFix(fix)`, to be called with each fix of one recording in order. It is false for a
 * poor fix and for a jump. The first position, and one after a jump, needs a run of agreeing fixes.
 */
export function createFixFilter() {
  let previousFix = null;
  let acceptedFix = null;
  let runLength = 0;

  function getRequiredRunLength(fix) {
    const hasRecentFix = acceptedFix && fix.timestamp - acceptedFix.timestamp <= MAX_FIX_GAP_MS;
    const continuesTrack = hasRecentFix && isReachable(acceptedFix, fix);
    return continuesTrack ? RUN_LENGTH_TO_CONTINUE : RUN_LENGTH_TO_LOCATE;
  }

  return function acceptFix(fix) {
    if (rateAccuracy(fix.accuracyM) === 'poor') return false;
    runLength = previousFix && isReachable(previousFix, fix) ? runLength + 1 : 1;
    previousFix = fix;
    if (runLength < getRequiredRunLength(fix)) return false;
    acceptedFix = fix;
    return true;
  };
}
