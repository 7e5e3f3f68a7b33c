import { RateLimiterMemory } from 'rate-limiter-flexible'
import { Refusal } from '../refusal'

/** Gives a function that counts one socket event, and rejects when the user has sent too many. */
export function limitPerUser(
  events: number,
  seconds: number,
): (userId: string) => Promise<unknown> {
  const limiter = new RateLimiterMemory({ points: events, duration: seconds })
  return (userId) =>
    limiter.consume(userId).catch(() => Promise.reject(new Refusal('rate_limited')))
}
