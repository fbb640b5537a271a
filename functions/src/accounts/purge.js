const { TOMBSTONE_RETENTION_MS } = require('../../shared/limits');
const { removeScanContent } = require('../analysis/removeScanContent');
const { forEachDocument, getAccountDeletionsRef, getScanRef, isLive } = require('../documents');
const { checkAccountExists, eraseAccount } = require('./accounts');

const SYNCED_COLLECTIONS = ['farms', 'fields', 'notes', 'scans'];
const REPEAT_ERASURE_AFTER_MS = 24 * 60 * 60 * 1000;
const ORPHAN_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

function repeatAccountErasures(context, now) {
  const cutoff = new Date(now - REPEAT_ERASURE_AFTER_MS);
  const requests = getAccountDeletionsRef(context.firestore).where('requestedAt', '<', cutoff);
  return forEachDocument(requests, async (request) => {
    const didAccountExist = await checkAccountExists(context, request.id);
    await eraseAccount(context, request.id);
    // An ID token outlives its user by up to an hour, so that user's phones can still write.
    // In that case the request stays for one more run.
    if (!didAccountExist) await request.ref.delete();
  });
}

function purgeTombstones(context, collectionId, now) {
  // The `deletedAt` filter matches every number, because a device's clock can be wrong by years.
  // Ordering by it first makes the index scan skip the live records, whose `deletedAt` is null.
  const tombstones = context.firestore
    .collectionGroup(collectionId)
    .where('deletedAt', '>=', -Infinity)
    .where('syncedAt', '<', new Date(now - TOMBSTONE_RETENTION_MS))
    .orderBy('deletedAt')
    .orderBy('syncedAt');
  return forEachDocument(tombstones, async ({ id, ref }) => {
    if (collectionId === 'scans') await removeScanContent(context, ref.parent.parent.id, id);
    await ref.delete();
  });
}

function purgeOrphanPhotos({ firestore, photoRepository }, now) {
  return photoRepository.removeOrphans(now - ORPHAN_RETENTION_MS, async (userId, scanId) =>
    isLive((await getScanRef(firestore, userId, scanId).get()).data()),
  );
}

/** Removes deleted accounts' remaining data, expired tombstones and photos without a scan. */
async function purgeExpiredData(context, now) {
  await repeatAccountErasures(context, now);
  for (const collectionId of SYNCED_COLLECTIONS) await purgeTombstones(context, collectionId, now);
  await purgeOrphanPhotos(context, now);
}

module.exports = { purgeExpiredData };
