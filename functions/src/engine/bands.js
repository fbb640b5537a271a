const HEALTHY = 'healthy';

/**
 * Returns the band of a head's most probable class. `thresholds` are the calibrated probabilities
 * at which each band's precision was measured; `healthy` replaces `medium` for that class.
 */
function getBand({ thresholds, mediumOnlyClasses }, classKey, probability) {
  if (probability < (classKey === HEALTHY ? thresholds.healthy : thresholds.medium)) return 'low';
  return probability >= thresholds.high && !mediumOnlyClasses.includes(classKey)
    ? 'high'
    : 'medium';
}

module.exports = { HEALTHY, getBand };
