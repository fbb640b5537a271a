const { forEachDocument, getFindingsRef } = require('../documents');

/** Removes the stored photos and findings of a deleted scan. Idempotent. */
async function removeScanContent({ firestore, photoRepository }, userId, scanId) {
  const findings = getFindingsRef(firestore, userId).where('scanId', '==', scanId);
  await Promise.all([
    photoRepository.removeForScan(userId, scanId),
    forEachDocument(findings, (finding) => finding.ref.delete()),
  ]);
}

module.exports = { removeScanContent };
