const { randomUUID } = require('node:crypto');
const { getCondition, getOutcomeAdvice } = require('../../shared/catalog');

// Screens translate by `conditionKey`. The stored text is for export and for older app versions.
const STORED_LANGUAGE = 'en';

function buildFinding(scan, { rank, conditionKey, band }) {
  const { name, signs } = getCondition(scan.crop, conditionKey, STORED_LANGUAGE);
  return {
    id: randomUUID(),
    scanId: scan.id,
    conditionKey,
    conditionName: name,
    band,
    signs: signs.join('\n'),
    rank,
  };
}

function getGuidanceLines(crop, { outcome, unclearReason, findings }) {
  if (outcome !== 'diseased') return getOutcomeAdvice(unclearReason ?? outcome, STORED_LANGUAGE);
  const { doNow, prevent, getHelp } = getCondition(crop, findings[0].conditionKey, STORED_LANGUAGE);
  // Without its heading, a `getHelp` line reads as an observation, not as a condition.
  return ['Do now:', ...doNow, 'Prevent next season:', ...prevent, 'When to get help:', ...getHelp];
}

/** Returns the result fields of the scan document for the engine's `diagnosis`. */
function buildResult(scan, diagnosis) {
  const { outcome, band, unclearReason, suggestedCrop, engineVersion } = diagnosis;
  return {
    outcome,
    band,
    unclearReason,
    suggestedCrop,
    engineVersion,
    findings: diagnosis.findings.map((finding) => buildFinding(scan, finding)),
    guidance: getGuidanceLines(scan.crop, diagnosis).join('\n'),
  };
}

module.exports = { buildResult };
