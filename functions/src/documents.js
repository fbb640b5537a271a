const PAGE_SIZE = 50;

/** Returns whether `value` is a uid or record id that is safe to use in a document path. */
function isId(value) {
  return typeof value === 'string' && /^[\w-]{1,64}$/.test(value);
}

function getUserRef(firestore, userId) {
  return firestore.collection('users').doc(userId);
}

function getScanRef(firestore, userId, scanId) {
  return getUserRef(firestore, userId).collection('scans').doc(scanId);
}

function getFindingsRef(firestore, userId) {
  return getUserRef(firestore, userId).collection('findings');
}

function getAccountDeletionsRef(firestore) {
  return firestore.collection('accountDeletions');
}

/** Returns whether the document data `record`, which may be undefined, is a tombstone. */
function isTombstone(record) {
  return record !== undefined && record.deletedAt !== null;
}

/** Returns whether the document data `record` exists and is not a tombstone. */
function isLive(record) {
  return record?.deletedAt === null;
}

/** Calls `visit(snapshot)` for every result of `query`, at most `PAGE_SIZE` at a time. */
async function forEachDocument(query, visit) {
  let page = await query.limit(PAGE_SIZE).get();
  while (!page.empty) {
    await Promise.all(page.docs.map(visit));
    page = await query.startAfter(page.docs.at(-1)).limit(PAGE_SIZE).get();
  }
}

module.exports = {
  forEachDocument,
  getAccountDeletionsRef,
  getFindingsRef,
  getScanRef,
  getUserRef,
  isId,
  isLive,
  isTombstone,
};
