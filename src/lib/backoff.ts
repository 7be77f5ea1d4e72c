const MAX_DELAY_MS = 30_000;

/** Exponential, with jitter so that phones do not all return at the same moment. */
export function getBackoffDelayMs(failureCount: number): number {
  return Math.min(500 * 2 ** failureCount, MAX_DELAY_MS) * (0.5 + Math.random() / 2);
}
