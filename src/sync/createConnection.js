import { isConnectionFailure } from '../utils/failures';
import { createPuller } from './createPuller';
import { createSession } from './createSession';
import { getRetryDelayMs, resumeAfterReconnection } from './retryPolicy';
import { startPusher } from './startPusher';

// Covers the handshakes and three round trips on a 2G link.
const CONNECT_TIMEOUT_MS = 60_000;
const FIRST_RECONNECT_DELAY_MS = 2_000;
const MAX_RECONNECT_DELAY_MS = 60_000;

function getReconnectDelayMs(error, failureCount) {
  return isConnectionFailure(error.kind)
    ? Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS)
    : getRetryDelayMs(failureCount);
}

/**
 * Keeps one sync session running between `open()` and `close()`. A session pulls, then listens and
 * pushes. When it breaks, a new one starts after a back-off, and the queue uses no attempts
 * meanwhile. `onError` receives every failure; `onItemConnectionFailure` follows each push that
 * did not get through.
 */
export function createConnection(context) {
  const { replica, database, user, clock, onError, onItemConnectionFailure } = context;
  const puller = createPuller(context);
  let session = null;
  let isReady = false;
  let isProbing = false;
  let reconnectTimer;
  let failureCount = 0;
  let sessionsClosed = Promise.resolve();

  async function recordSyncTime() {
    const lastSyncedAt = clock.now();
    replica.setSyncStatus({ lastSyncedAt, hasPulled: true });
    await replica.updateCheckpoint({ lastSyncedAt }).catch(onError);
  }

  /** Ends the session. Resolves once no session has a local write left. */
  function close() {
    clearTimeout(reconnectTimer);
    if (session) sessionsClosed = Promise.all([sessionsClosed, session.close()]).then(() => {});
    session = null;
    isReady = false;
    replica.setSyncStatus({ isSyncing: false });
    return sessionsClosed;
  }

  function handleSessionFailure(failedSession, error) {
    if (failedSession.isClosed()) return;
    // A slow link can need longer than one attempt to open the SDK's streams, so a failure to
    // connect leaves them alone. Only streams that once worked are replaced.
    const keepsStreams = !isReady;
    close();
    if (isConnectionFailure(error.kind)) replica.setSyncStatus({ isOnline: false });
    const delayMs = getReconnectDelayMs(error, failureCount);
    reconnectTimer = setTimeout(() => startSession({ keepsStreams }), delayMs);
    failureCount += 1;
    onError(error);
  }

  function handleItemFailure(error) {
    if (isConnectionFailure(error.kind)) onItemConnectionFailure();
    onError(error);
  }

  async function runSession(newSession, keepsStreams) {
    if (!keepsStreams) await newSession.call(() => database.reconnect());
    // Writes are delivered in order, so this one also flushes any that timed out earlier.
    const serverTime = await newSession.call(() => database.ensureUser(user), CONNECT_TIMEOUT_MS);
    replica.setSyncStatus({ isOnline: true, isSyncing: true });
    await puller.pullAll(newSession, serverTime);
    await recordSyncTime();
    await replica.updateQueuedEntries(resumeAfterReconnection);
    if (newSession.isClosed()) return;

    isReady = true;
    failureCount = 0;
    const schedulePlan = startPusher({
      ...context,
      session: newSession,
      puller,
      onFailure: handleItemFailure,
      onIdle: () => newSession.trackTask(recordSyncTime()),
    });
    puller.subscribeAll(newSession, serverTime, {
      onApplied: schedulePlan,
      onFailure: (error) => handleSessionFailure(newSession, error),
    });
  }

  function startSession({ keepsStreams }) {
    clearTimeout(reconnectTimer);
    const newSession = createSession();
    session = newSession;
    replica.setSyncStatus({ isSyncing: replica.store.getState().sync.isOnline });
    newSession.trackTask(
      runSession(newSession, keepsStreams).catch((error) =>
        handleSessionFailure(newSession, error),
      ),
    );
  }

  async function probeSession(probedSession) {
    isProbing = true;
    try {
      await probedSession.call(() => database.ping());
      await recordSyncTime();
    } catch (error) {
      handleSessionFailure(probedSession, error);
    }
    isProbing = false;
  }

  /** Starts a session now, or checks with one read that the running one still reaches the server. */
  function open() {
    if (!session) startSession({ keepsStreams: false });
    else if (isReady && !isProbing) session.trackTask(probeSession(session));
  }

  return { open, close };
}
