const { getAuth } = require('firebase-admin/auth');
const { getFirestore } = require('firebase-admin/firestore');
const { onDocumentWritten } = require('firebase-functions/v2/firestore');
const { HttpsError, onCall, onRequest } = require('firebase-functions/v2/https');
const { onSchedule } = require('firebase-functions/v2/scheduler');
const { checkAccountExists, deleteAccount } = require('./accounts/accounts');
const { purgeExpiredData } = require('./accounts/purge');
const { handleScanWrite } = require('./analysis/handleScanWrite');
const { isId } = require('./documents');
const { handleMediaRequest } = require('./media/handleMediaRequest');

// docs/deployment.md gives the measurements behind these values.
const ANALYSIS_OPTIONS = {
  memory: '1GiB',
  cpu: 2,
  concurrency: 4,
  timeoutSeconds: 110,
  maxInstances: 20,
};
const MEDIA_OPTIONS = { memory: '1GiB', concurrency: 40, timeoutSeconds: 540, maxInstances: 20 };
const ACCOUNT_OPTIONS = { memory: '512MiB', concurrency: 10, timeoutSeconds: 540, maxInstances: 5 };
const PURGE_OPTIONS = { memory: '512MiB', timeoutSeconds: 1800, retryCount: 3 };

/** Returns the Cloud Functions to export. The default Admin app must be initialised. */
function createFunctions({ photoRepository, engines }) {
  const context = { firestore: getFirestore(), auth: getAuth(), photoRepository, engines };

  return {
    analyseScan: onDocumentWritten(
      { ...ANALYSIS_OPTIONS, document: 'users/{userId}/scans/{scanId}', retry: true },
      ({ params, data }) =>
        handleScanWrite(context, {
          ...params,
          before: data.before.data(),
          after: data.after.data(),
        }),
    ),

    media: onRequest(MEDIA_OPTIONS, (request, response) =>
      handleMediaRequest(context, request, response),
    ),

    deleteAccount: onCall(ACCOUNT_OPTIONS, async ({ auth }) => {
      if (!auth) throw new HttpsError('unauthenticated', 'deleteAccount requires an ID token');
      await deleteAccount(context, auth.uid);
    }),

    // Requires no ID token, because a deleted user cannot obtain one.
    checkAccountExists: onCall(ACCOUNT_OPTIONS, ({ data }) => {
      if (!isId(data?.userId)) throw new HttpsError('invalid-argument', 'userId must be a uid');
      return checkAccountExists(context, data.userId);
    }),

    purgeExpiredData: onSchedule({ ...PURGE_OPTIONS, schedule: 'every day 02:00' }, () =>
      purgeExpiredData(context, Date.now()),
    ),
  };
}

module.exports = { ANALYSIS_OPTIONS, MEDIA_OPTIONS, createFunctions };
