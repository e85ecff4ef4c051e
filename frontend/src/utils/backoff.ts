const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Returns an exponential delay with jitter, so that clients do not retry in step after a server restart. */
export function getRetryDelayMs(failureCount: number): number {
  const upperBoundMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return upperBoundMs * (0.5 + Math.random() / 2);
}
