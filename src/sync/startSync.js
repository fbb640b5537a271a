import { Failure } from '../utils/failures';
import { createConnection } from './createConnection';
import { createSession } from './createSession';
import { resumeAfterReconnection, skipBackOff } from './retryPolicy';
import { startPhotoCleanup } from './startPhotoCleanup';

// Android can miss the event that says that the network is back.
const NETWORK_POLL_INTERVAL_MS = 15_000;

/**
 * Syncs `store` with the server for `user` until `stop()`, which resolves promptly and after which
 * nothing is written. `onError(error)` receives unexpected errors. `onAccessDenied()` follows a
 * refusal, which may mean that the account was deleted.
 */
export function startSync({ store, network, appState, onError, onAccessDenied, ...services }) {
  const { replica } = store;
  const lifetime = createSession();
  let isNetworkOnline = null;
  let networkVersion = 0;
  let isPollScheduled = false;

  function handleError(error) {
    if (lifetime.isClosed()) return;
    if (!(error instanceof Failure)) onError(error);
    else if (error.kind === 'permission_denied' || error.kind === 'unauthenticated') {
      onAccessDenied();
    }
  }

  const context = { ...services, replica, network, onError: handleError };
  const connection = createConnection({ ...context, onItemConnectionFailure: refreshNetwork });

  function scheduleNetworkPoll() {
    if (isPollScheduled || isNetworkOnline || store.getState().queue.size === 0) return;
    isPollScheduled = true;
    lifetime.startTimer(() => {
      isPollScheduled = false;
      if (!isNetworkOnline) refreshNetwork();
    }, NETWORK_POLL_INTERVAL_MS);
  }

  function handleNetworkState(isOnline) {
    networkVersion += 1;
    const hasChanged = isOnline !== isNetworkOnline;
    isNetworkOnline = isOnline;
    if (hasChanged) replica.setSyncStatus({ isOnline });
    if (isOnline) connection.open();
    else connection.close();
    scheduleNetworkPoll();
  }

  async function refreshNetwork() {
    const version = networkVersion;
    try {
      const isOnline = await lifetime.call(() => network.getIsOnline());
      // An event that arrived during the query is more recent than its answer.
      if (version === networkVersion && !lifetime.isClosed()) handleNetworkState(isOnline);
    } catch (error) {
      handleError(error);
      scheduleNetworkPoll();
    }
  }

  async function resumeQueue(update) {
    if (lifetime.isClosed()) return;
    await replica.updateQueuedEntries(update).catch(handleError);
    await refreshNetwork();
  }

  lifetime.addCleanup(
    network.subscribe((isOnline) => {
      // Android repeats the event whenever the signal strength changes.
      if (isOnline !== isNetworkOnline) handleNetworkState(isOnline);
    }),
  );
  lifetime.addCleanup(store.subscribe(scheduleNetworkPoll));
  lifetime.addCleanup(
    appState.subscribe((isActive) => {
      if (isActive) resumeQueue(resumeAfterReconnection);
    }),
  );
  startPhotoCleanup({ ...context, session: lifetime });
  refreshNetwork();

  return {
    /** Makes every waiting item due, and connects without waiting for a back-off. */
    syncNow: () =>
      resumeQueue((collection, entry) => skipBackOff(resumeAfterReconnection(collection, entry))),
    async stop() {
      await Promise.all([lifetime.close(), connection.close()]);
      await replica.waitForWrites();
    },
  };
}
