const { isTombstone } = require('../documents');
const { analyseScan } = require('./analyseScan');
const { removeScanContent } = require('./removeScanContent');

function isNewAnalysisRequest(before, after) {
  return after?.status === 'analysing' && after.analysisRequestId !== before?.analysisRequestId;
}

/** Handles a write to a scan document. `before` and `after` are its data, or undefined. */
async function handleScanWrite(context, { userId, scanId, before, after }) {
  if (isTombstone(after)) {
    await removeScanContent(context, userId, scanId);
  } else if (isNewAnalysisRequest(before, after)) {
    await analyseScan(context, userId, after);
  }
}

module.exports = { handleScanWrite };
