import { setTimeout as sleep } from 'node:timers/promises';

/** Polls `isSatisfied` until it resolves to a truthy value, and rejects after `timeoutMs`. */
export async function waitUntil(isSatisfied, { timeoutMs = 45_000, intervalMs = 25 } = {}) {
  const deadline = Date.now() + timeoutMs;
  while (!(await isSatisfied())) {
    if (Date.now() > deadline) throw new Error(`Timeout after ${timeoutMs} ms: ${isSatisfied}`);
    await sleep(intervalMs);
  }
}
