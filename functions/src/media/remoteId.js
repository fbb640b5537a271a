// firestore.rules relies on the uid being the first segment.
const REMOTE_ID_PATTERN = /^([\w-]{1,64}):[\w-]{1,64}:\d$/;

function formatRemoteId(userId, scanId, photoIndex) {
  return `${userId}:${scanId}:${photoIndex}`;
}

/** Returns the uid that `remoteId` names, or `null` when `remoteId` is malformed. */
function getRemoteIdOwner(remoteId) {
  return typeof remoteId === 'string' ? (REMOTE_ID_PATTERN.exec(remoteId)?.[1] ?? null) : null;
}

module.exports = { formatRemoteId, getRemoteIdOwner };
