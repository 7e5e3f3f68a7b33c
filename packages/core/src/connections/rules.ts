import type { ConnectionState, Direction } from './schemas'

/** For a whole account, wards included. */
export const MAX_PENDING_REQUESTS = 30
export const DAYS_AFTER_DECLINE = 30

export const ANSWERS = ['accepted', 'declined', 'cancelled'] as const
export type Answer = (typeof ANSWERS)[number]

/**
 * - `change`: the connection takes the new state.
 * - `keep`: it is already as wished, as when a queued write is sent twice.
 * - `not_yours`: only the other side can do that.
 * - `too_late`: it was answered or taken back in the meantime.
 */
type Verdict = 'change' | 'keep' | 'not_yours' | 'too_late'

export function judgeAnswer(state: ConnectionState, direction: Direction, answer: Answer): Verdict {
  const isOver = state === 'declined' || state === 'cancelled'
  if (answer === 'cancelled') {
    // Cancelling a declined request must not wipe out the wait that follows it.
    if (isOver) return 'keep'
    return state === 'accepted' || direction === 'outgoing' ? 'change' : 'not_yours'
  }
  if (direction === 'outgoing') return 'not_yours'
  if (state === 'pending') return 'change'
  return (answer === 'declined' ? isOver : !isOver) ? 'keep' : 'too_late'
}
