import { Failure, isConnectionFailure } from '../utils/failures';
import { createOperations, getOperationName, needsSameOperation } from './createOperations';
import { SessionClosedError } from './createSession';
import { planOperations } from './planOperations';
import { getRetryDelayMs, recordFailedAttempt } from './retryPolicy';

const ANALYSIS_TIMEOUT_MS = 2 * 60_000;
const FAST_UPLOAD_MS = 15_000;

/**
 * Works through the queue until `session` closes. `onFailure(error)` receives each error that
 * counted as an attempt, and `onIdle()` follows each run of work that reached the server.
 * Returns the function that makes the runner look at the queue again.
 */
export function startPusher(context) {
  const { session, replica, puller, network, clock, onFailure, onIdle } = context;
  const { entries, store } = replica;
  const runningOperations = new Map();
  const pausedIds = new Set();
  const analysisTimers = new Map();
  let cancelRetryTimer = () => {};
  let isPlanScheduled = false;
  let hasSucceeded = false;
  // After a timeout or an interrupted upload, photos go one at a time: on a weak link, one photo
  // finishes where six in parallel would all be lost. A fast upload ends this.
  let isLinkSlow = [...store.getState().scans.values()].some((scan) => scan.status === 'uploading');
  const operations = createOperations({ ...context, isLinkSlow: () => isLinkSlow });

  async function runOperation(entry) {
    const { entity, entityId } = entry.item;
    const name = getOperationName(entry);
    const startedAt = clock.now();
    try {
      await operations[name](entry);
      if (name === 'requestAnalysis' && clock.now() - startedAt < FAST_UPLOAD_MS)
        isLinkSlow = false;
    } catch (error) {
      // The rules also refuse a write that the server's copy has overtaken or already holds.
      if (error.kind === 'permission_denied') await puller.pullRecord(session, entity, entityId);
      throw error;
    }
  }

  async function countAttempt(startEntry, error) {
    const kind = error instanceof Failure ? error.kind : 'server_error';
    if (kind === 'timeout') isLinkSlow = true;
    const isOffline =
      isConnectionFailure(kind) && !(await session.call(() => network.getIsOnline()));
    if (isOffline) {
      onFailure(error);
      pauseEntry(startEntry);
      return;
    }

    let isCounted = false;
    await replica.updateEntry(startEntry.item.entity, startEntry.record.id, (entry) => {
      isCounted = needsSameOperation(entry, startEntry);
      return isCounted ? recordFailedAttempt(entry, kind, clock.now()) : entry;
    });
    if (isCounted || !(error instanceof Failure)) onFailure(error);
  }

  /** Backs off in memory only, without using an attempt. */
  function pauseEntry({ record: { id } }) {
    pausedIds.add(id);
    session.startTimer(() => {
      pausedIds.delete(id);
      schedulePlan();
    }, getRetryDelayMs(0));
  }

  async function attemptEntry(entry) {
    try {
      await runOperation(entry);
      hasSucceeded = true;
    } catch (error) {
      if (error instanceof SessionClosedError || error.kind === 'storage_full') throw error;
      await countAttempt(entry, error);
    }
  }

  async function processEntry(entry) {
    runningOperations.set(entry.record.id, getOperationName(entry));
    try {
      await attemptEntry(entry);
    } catch (error) {
      // The outcome could not be stored, so the queue item cannot carry the back-off.
      pauseEntry(entry);
      if (!(error instanceof SessionClosedError)) onFailure(error);
    }
    runningOperations.delete(entry.record.id);
    schedulePlan();
  }

  /** Keeps one timer for each awaited request. They end with the session, so they count time online. */
  function updateAnalysisTimers(awaitedScans) {
    const requestIds = new Set(awaitedScans.map((scan) => scan.analysisRequestId));
    for (const [requestId, timer] of analysisTimers) {
      if (requestIds.has(requestId)) continue;
      timer.cancel();
      analysisTimers.delete(requestId);
    }
    for (const requestId of requestIds) {
      if (analysisTimers.has(requestId)) continue;
      const timer = { hasExpired: false };
      timer.cancel = session.startTimer(() => {
        timer.hasExpired = true;
        schedulePlan();
      }, ANALYSIS_TIMEOUT_MS);
      analysisTimers.set(requestId, timer);
    }
  }

  function runPlan() {
    const { entriesToStart, awaitedScans, nextWaitMs } = planOperations({
      queuedEntries: [...store.getState().queue.values()].map(({ entity, entityId }) =>
        entries[entity].get(entityId),
      ),
      runningOperations,
      pausedIds,
      isOverdue: (scan) => analysisTimers.get(scan.analysisRequestId)?.hasExpired ?? false,
      isLinkSlow,
      now: clock.now(),
    });
    updateAnalysisTimers(awaitedScans);
    cancelRetryTimer();
    if (nextWaitMs !== Infinity) cancelRetryTimer = session.startTimer(schedulePlan, nextWaitMs);
    entriesToStart.forEach((entry) => session.trackTask(processEntry(entry)));

    const isSyncing = runningOperations.size > 0 || awaitedScans.length > 0;
    replica.setSyncStatus({ isSyncing });
    if (!isSyncing && hasSucceeded) {
      hasSucceeded = false;
      onIdle();
    }
  }

  function schedulePlan() {
    if (isPlanScheduled) return;
    isPlanScheduled = true;
    Promise.resolve().then(() => {
      isPlanScheduled = false;
      if (!session.isClosed()) runPlan();
    });
  }

  session.addCleanup(
    store.subscribe((state, previousState) => {
      if (state.queue !== previousState.queue) schedulePlan();
    }),
  );
  schedulePlan();
  return schedulePlan;
}
