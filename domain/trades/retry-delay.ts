const FIRST_DELAY_MS = 4000;
const MAX_DELAY_MS = 300_000;

/** Exponential back-off. jitter, from 0 to 1, selects a delay in the upper half of the interval. */
export function computeRetryDelayMs(failureCount: number, jitter: number): number {
  const intervalMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return (intervalMs * (1 + jitter)) / 2;
}
