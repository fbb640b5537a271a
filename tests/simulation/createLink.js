import { createFakeNetwork } from '../../dev/fakes/fakeNetwork';
import { Failure } from '../../src/utils/failures';

const UPLOAD_TIMEOUT_MS = 60_000;

/**
 * up          everything arrives, after a random latency
 * offline     nothing arrives, and the phone knows it
 * dead        nothing arrives, though the phone claims to be online
 * lateWrites  reads arrive; writes time out and are delivered later, in any order
 * lostAcks    reads and writes arrive; the answers to writes and uploads do not
 */
export const LINK_MODES = ['up', 'offline', 'dead', 'lateWrites', 'lostAcks'];

export const delay = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));
const createPendingPromise = () => new Promise(() => {});

/** The unreliable connection between one phone and `database`. `getLatencyMs()` is seeded. */
export function createLink({ database, getLatencyMs }) {
  const network = createFakeNetwork();
  const heldWrites = [];
  let mode = 'up';
  let resumeListeners = [];

  const isCarrying = () => mode !== 'offline' && mode !== 'dead';

  async function sendResponse(operation) {
    const result = operation();
    await Promise.allSettled([result, delay(getLatencyMs())]);
    return result;
  }

  async function read(operation) {
    await delay(getLatencyMs());
    if (mode === 'offline') throw new Failure('no_connection', 'Link is offline');
    return mode === 'dead' ? createPendingPromise() : sendResponse(operation);
  }

  async function write(operation) {
    await delay(getLatencyMs());
    if (mode === 'up') return sendResponse(operation);
    const deliverWrite = () => operation().catch(() => {});
    if (mode === 'lostAcks') deliverWrite();
    else heldWrites.push(deliverWrite);
    return createPendingPromise();
  }

  async function upload(operation) {
    await delay(getLatencyMs());
    if (mode === 'offline') throw new Failure('no_connection', 'Link is offline');
    if (mode === 'up' || mode === 'lateWrites') return sendResponse(operation);
    if (mode === 'lostAcks') await operation();
    await delay(UPLOAD_TIMEOUT_MS);
    throw new Failure('timeout', 'Upload timed out');
  }

  // Each listener keeps its order, but lags behind the other listeners and the acknowledgements.
  function subscribe(collection, since, onDocuments) {
    let isSubscribed = true;
    let lastDelivery = Promise.resolve();
    const unsubscribe = database.subscribe(collection, since, (documents) => {
      lastDelivery = lastDelivery.then(async () => {
        await delay(getLatencyMs());
        if (!isCarrying()) await new Promise((resolve) => resumeListeners.push(resolve));
        if (isSubscribed) onDocuments(documents);
      });
    });
    return () => {
      isSubscribed = false;
      unsubscribe();
    };
  }

  function setMode(nextMode) {
    mode = nextMode;
    network.setIsOnline(mode !== 'offline');
    if (!isCarrying()) return;
    resumeListeners.forEach((resume) => resume());
    resumeListeners = [];
  }

  const route =
    (send, method) =>
    (...parameters) =>
      send(() => method(...parameters));

  return {
    network,
    heldWrites,
    setMode,
    wrapMediaStore: (mediaStore) => ({ put: route(upload, mediaStore.put) }),
    database: {
      reconnect: database.reconnect,
      ensureUser: route(read, database.ensureUser),
      ping: route(read, database.ping),
      fetchDocument: route(read, database.fetchDocument),
      fetchPage: route(read, database.fetchPage),
      setDocument: route(write, database.setDocument),
      updateScan: route(write, database.updateScan),
      subscribe,
    },
  };
}
