// Android's position request has no timeout of its own.
const FIX_TIMEOUT_MS = 30_000;

/**
 * Resolves to the current fix of the `location` service, or to `null` when location is off or no
 * fix arrives in time. `options` are those of `getCurrentPosition`.
 */
export function findCurrentFix(location, options) {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    location
      .getCurrentPosition(options)
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}
