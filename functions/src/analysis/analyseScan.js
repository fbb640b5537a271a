const { FieldValue } = require('firebase-admin/firestore');
const logger = require('firebase-functions/logger');
const { getFindingsRef, getScanRef, isLive } = require('../documents');
const { buildResult } = require('./buildResult');

const EXPECTED_ERROR_CODES = ['invalid_image', 'missing_photo'];

function isAwaitingResult(scan) {
  return isLive(scan) && scan.status !== 'done';
}

function commitResult(firestore, scanRef, { userId, result }) {
  return firestore.runTransaction(async (transaction) => {
    if (!isAwaitingResult((await transaction.get(scanRef)).data())) return;
    const syncedAt = FieldValue.serverTimestamp();
    for (const finding of result.findings) {
      transaction.set(getFindingsRef(firestore, userId).doc(finding.id), { ...finding, syncedAt });
    }
    transaction.update(scanRef, { ...result, status: 'done', failureReason: null, syncedAt });
  });
}

function commitError(firestore, scanRef, analysisError) {
  return firestore.runTransaction(async (transaction) => {
    const scan = (await transaction.get(scanRef)).data();
    // The error of a superseded request must not replace the answer to the current one.
    if (!isAwaitingResult(scan) || scan.analysisRequestId !== analysisError.requestId) return;
    transaction.update(scanRef, { analysisError, syncedAt: FieldValue.serverTimestamp() });
  });
}

/**
 * Answers the analysis request in `scan` with a result or an `analysisError`, unless the stored
 * scan is done or deleted. Safe to run more than once for one request.
 */
async function analyseScan({ firestore, photoRepository, engines }, userId, scan) {
  const scanRef = getScanRef(firestore, userId, scan.id);
  try {
    const remoteIds = scan.photos.map((photo) => photo.remoteId);
    const [stored, photos] = await Promise.all([
      scanRef.get(),
      photoRepository.readAll(userId, remoteIds),
    ]);
    if (!isAwaitingResult(stored.data())) return;
    const diagnosis = await engines.diagnose({ crop: scan.crop, part: scan.part, photos });
    await commitResult(firestore, scanRef, { userId, result: buildResult(scan, diagnosis) });
  } catch (error) {
    const isExpected = EXPECTED_ERROR_CODES.includes(error.code);
    if (!isExpected) logger.error(`Analysis failed: scanId=${scan.id}`, error);
    await commitError(firestore, scanRef, {
      requestId: scan.analysisRequestId,
      reason: isExpected ? error.code : 'analysis_error',
    });
  }
}

module.exports = { analyseScan };
