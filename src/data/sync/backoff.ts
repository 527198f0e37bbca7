const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 60_000;
const JITTER_FRACTION = 0.25;

/** Doubles with each consecutive failure. The jitter keeps devices from retrying in step after an outage. */
export function getBackoffDelay(failureCount: number): number {
  const delay = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delay * (1 - JITTER_FRACTION * Math.random());
}
