const { onRequest } = require('firebase-functions/v2/https');
const { isId } = require('../../functions/src/documents');

function getSettingsRef(firestore, userId) {
  return firestore.collection('devSettings').doc(userId);
}

/** Returns the HTTPS function that stores the POST body `{ userId, failAnalysis }`. */
function createDevSettingsFunction(firestore) {
  return onRequest({ cors: true }, async (request, response) => {
    const { userId, failAnalysis } = request.body ?? {};
    if (!isId(userId) || typeof failAnalysis !== 'boolean') {
      response.status(400).json({ message: 'Expected JSON { userId, failAnalysis: boolean }' });
      return;
    }
    await getSettingsRef(firestore, userId).set({ failAnalysis });
    response.json({ failAnalysis });
  });
}

/** Wraps `photoRepository` so that analysis fails for a user whose `failAnalysis` is set. */
function withAnalysisFailureSwitch(photoRepository, firestore) {
  // Only analysis calls `readAll`, so uploads and downloads keep working.
  async function readAll(userId, remoteIds) {
    const settings = await getSettingsRef(firestore, userId).get();
    if (settings.get('failAnalysis')) throw new Error(`failAnalysis is set: userId=${userId}`);
    return photoRepository.readAll(userId, remoteIds);
  }
  return { ...photoRepository, readAll };
}

module.exports = { createDevSettingsFunction, withAnalysisFailureSwitch };
