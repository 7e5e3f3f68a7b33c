import type { Timing } from './types'

export const TIMING: Timing = { answerMs: 10_000, firstRetryMs: 1000, longestRetryMs: 30_000 }

/** Doubles with each failure. The jitter keeps phones from all coming back at the same moment. */
export function retryDelay(failures: number, { firstRetryMs, longestRetryMs }: Timing): number {
  return Math.min(firstRetryMs * 2 ** failures, longestRetryMs) * (0.5 + Math.random() / 2)
}
