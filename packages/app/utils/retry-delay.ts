export type Backoff = { firstRetryMs: number; longestRetryMs: number }

/** Doubles with each failure. The jitter keeps phones from all coming back at the same moment. */
export function retryDelay(failures: number, { firstRetryMs, longestRetryMs }: Backoff): number {
  return Math.min(firstRetryMs * 2 ** failures, longestRetryMs) * (0.5 + Math.random() / 2)
}
