const { FieldValue } = require('firebase-admin/firestore');
const { getAccountDeletionsRef, getUserRef } = require('../documents');

async function checkAccountExists({ auth }, userId) {
  const { users } = await auth.getUsers([{ uid: userId }]);
  return users.length > 0;
}

/** Erases the records, the photos and the Auth user of `userId`. Idempotent. */
async function eraseAccount({ auth, firestore, photoRepository }, userId) {
  // recursiveDelete reads document names in pages and throttles its deletes.
  await firestore.recursiveDelete(getUserRef(firestore, userId));
  await photoRepository.removeForUser(userId);
  await auth.deleteUser(userId).catch((error) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
}

/** Records the request before erasing, so that the daily purge completes an interrupted erasure. */
async function deleteAccount(context, userId) {
  const requestRef = getAccountDeletionsRef(context.firestore).doc(userId);
  await requestRef.set({ requestedAt: FieldValue.serverTimestamp() });
  await eraseAccount(context, userId);
}

module.exports = { checkAccountExists, deleteAccount, eraseAccount };
