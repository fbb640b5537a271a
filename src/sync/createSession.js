import { Failure } from '../utils/failures';

const DEFAULT_TIMEOUT_MS = 20_000;

/** Rejects the calls of a closed session. It never counts as a failed attempt. */
export class SessionClosedError extends Error {
  constructor() {
    super('Sync session is closed');
    this.name = 'SessionClosedError';
  }
}

/**
 * Creates the scope of one period of connectivity. Closing it abandons its remote calls, cancels
 * its timers and ends its subscriptions, so nothing of it outlives a sign-out or a lost connection.
 */
export function createSession() {
  const cleanups = new Set();
  const tasks = new Set();
  let isClosed = false;

  /** Runs `cleanup` when the session closes. */
  function addCleanup(cleanup) {
    if (isClosed) cleanup();
    else cleanups.add(cleanup);
  }

  /** Like `setTimeout`, but returns the function that cancels the timer. */
  function startTimer(callback, delayMs) {
    const timer = setTimeout(() => {
      cleanups.delete(cancel);
      callback();
    }, delayMs);
    function cancel() {
      clearTimeout(timer);
      cleanups.delete(cancel);
    }
    addCleanup(cancel);
    return cancel;
  }

  /**
   * Awaits `operation()`, which may never settle, until the session closes or `timeoutMs` passes.
   * `timeoutMs` is null for an operation that has a timeout of its own.
   */
  async function call(operation, timeoutMs = DEFAULT_TIMEOUT_MS) {
    if (isClosed) throw new SessionClosedError();
    let interrupt;
    const interruption = new Promise((_, reject) => {
      interrupt = reject;
    });
    const cancelCall = () => interrupt(new SessionClosedError());
    const timeOutCall = () =>
      interrupt(new Failure('timeout', `No response: timeoutMs=${timeoutMs}`));
    const cancelTimer = timeoutMs === null ? null : startTimer(timeOutCall, timeoutMs);
    addCleanup(cancelCall);
    try {
      return await Promise.race([operation(), interruption]);
    } finally {
      cancelTimer?.();
      cleanups.delete(cancelCall);
    }
  }

  /** Makes `close` wait for `task`, a promise that handles its own errors. */
  function trackTask(task) {
    tasks.add(task);
    task.finally(() => tasks.delete(task));
  }

  /** Closes the session, and resolves once its tasks have finished their local writes. */
  async function close() {
    isClosed = true;
    cleanups.forEach((cleanup) => cleanup());
    cleanups.clear();
    await Promise.all(tasks);
  }

  return { addCleanup, startTimer, call, trackTask, close, isClosed: () => isClosed };
}
