import {
  collection,
  disableNetwork,
  doc,
  documentId,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';

import { Failure } from '../utils/failures';

const FAILURE_KIND_BY_CODE = {
  unavailable: 'no_connection',
  'deadline-exceeded': 'timeout',
  'permission-denied': 'permission_denied',
  // `updateDoc` on a missing document: as with a refusal, the server's copy decides what follows.
  'not-found': 'permission_denied',
  unauthenticated: 'unauthenticated',
  aborted: 'server_error',
  internal: 'server_error',
  'resource-exhausted': 'server_error',
  unknown: 'server_error',
};

/** Returns the `Failure` for an expected Firestore error, and any other `error` as it is. */
function toFailure(error) {
  const kind = FAILURE_KIND_BY_CODE[error.code];
  return kind ? new Failure(kind, `Firestore error: code=${error.code}`, { cause: error }) : error;
}

function withFailures(operation) {
  return async (...parameters) => {
    try {
      return await operation(...parameters);
    } catch (error) {
      throw toFailure(error);
    }
  };
}

// Firestore rejects nested arrays, so `boundary` is stored as a GeoJSON string.
function encodeValues(values) {
  const data = { ...values, syncedAt: serverTimestamp() };
  if (values.boundary) data.boundary = JSON.stringify(values.boundary);
  return data;
}

function parseBoundary(text) {
  try {
    return JSON.parse(text);
  } catch {
    // The record then fails validation on its own, and the rest of its page is still applied.
    return null;
  }
}

function decodeSnapshot(snapshot) {
  // The SDK overlays unacknowledged writes on what it reads, which hides the server's copy.
  if (snapshot.metadata.hasPendingWrites) {
    throw new Failure('timeout', `Document has an unacknowledged write: id=${snapshot.id}`);
  }
  const data = snapshot.data();
  const document = { ...data, syncedAt: data.syncedAt.toMillis() };
  if (data.boundary) document.boundary = parseBoundary(data.boundary);
  return document;
}

/**
 * Creates the Firestore adapter for the data of `userId`. A document is a record plus `syncedAt`,
 * in server milliseconds. A write to an unreachable server never settles, so callers set a timeout.
 */
export function createDatabase({ firestore, userId, createId }) {
  const userReference = doc(firestore, 'users', userId);

  function queryChanges(collectionName, since, ...constraints) {
    return query(
      collection(userReference, collectionName),
      where('syncedAt', '>=', Timestamp.fromMillis(since)),
      ...constraints,
    );
  }

  /** Drops the SDK's streams, and with them its own back-off of up to a minute. */
  async function reconnect() {
    await disableNetwork(firestore);
    await enableNetwork(firestore);
  }

  /** Creates or touches the user's document, and returns the server's time. */
  async function ensureUser({ email, displayName }) {
    const touchUser = () => updateDoc(userReference, encodeValues({}));
    if ((await getDocFromServer(userReference)).exists()) {
      await touchUser();
    } else {
      const profile = { id: createId(), providerSubject: userId, email, displayName };
      // The rules refuse this write when another phone has created the document meanwhile.
      await setDoc(userReference, encodeValues({ ...profile, createdAt: Date.now() })).catch(
        touchUser,
      );
    }
    return decodeSnapshot(await getDocFromServer(userReference)).syncedAt;
  }

  /** Resolves once the server has answered one read. */
  async function ping() {
    await getDocFromServer(userReference);
  }

  /** Returns the server's copy of one document, or `null`. */
  async function fetchDocument(collectionName, id) {
    const snapshot = await getDocFromServer(doc(userReference, collectionName, id));
    return snapshot.exists() ? decodeSnapshot(snapshot) : null;
  }

  /** Returns documents with `syncedAt >= since`, by (`syncedAt`, id). The first `pageToken` is null. */
  async function fetchPage(collectionName, { since, pageToken, pageSize }) {
    const constraints = [orderBy('syncedAt'), orderBy(documentId()), limit(pageSize)];
    if (pageToken) constraints.push(startAfter(pageToken));
    const { docs } = await getDocsFromServer(queryChanges(collectionName, since, ...constraints));
    return {
      documents: docs.map(decodeSnapshot),
      nextPageToken: docs.length === pageSize ? docs[pageSize - 1] : null,
    };
  }

  /** Passes each server version with `syncedAt >= since` to `onDocuments`. Returns `unsubscribe`. */
  function subscribe(collectionName, since, onDocuments, onError) {
    // A change is reported once, so one that arrives in a cached snapshot waits here.
    const changedSnapshots = new Map();
    function handleSnapshot(snapshot) {
      for (const change of snapshot.docChanges({ includeMetadataChanges: true })) {
        const isServerVersion = change.type !== 'removed' && !change.doc.metadata.hasPendingWrites;
        if (isServerVersion) changedSnapshots.set(change.doc.id, change.doc);
        else changedSnapshots.delete(change.doc.id);
      }
      if (snapshot.metadata.fromCache || changedSnapshots.size === 0) return;
      const documents = [...changedSnapshots.values()].map(decodeSnapshot);
      changedSnapshots.clear();
      onDocuments(documents);
    }
    return onSnapshot(
      queryChanges(collectionName, since),
      { includeMetadataChanges: true },
      handleSnapshot,
      (error) => onError(toFailure(error)),
    );
  }

  /** Replaces a whole document with `record`, which may be a tombstone. */
  function setDocument(collectionName, record) {
    return setDoc(doc(userReference, collectionName, record.id), encodeValues(record));
  }

  /** Merges `changes` into an existing scan. */
  function updateScan(id, changes) {
    return updateDoc(doc(userReference, 'scans', id), encodeValues(changes));
  }

  return {
    reconnect: withFailures(reconnect),
    ensureUser: withFailures(ensureUser),
    ping: withFailures(ping),
    fetchDocument: withFailures(fetchDocument),
    fetchPage: withFailures(fetchPage),
    setDocument: withFailures(setDocument),
    updateScan: withFailures(updateScan),
    subscribe,
  };
}
