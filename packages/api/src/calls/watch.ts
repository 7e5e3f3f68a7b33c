import { listCallsUnderWay, markSeen } from '@saathi/queries/calls'
import type { Context } from '../context'
import { endCall } from './end'
import { dueEnding, isAbandoned, SIDES } from './rules'

/** Shorter than every deadline, so that each is known before it falls due. */
const CHECK_INTERVAL_MS = 5000

/**
 * Every server watches every call, so a deadline holds when the server that set it is gone.
 * Returns the check, to run at once when a chat closes.
 */
export function watchCalls(context: Context): () => Promise<void> {
  const { db, io, log, app, scheduler } = context
  const alarms = new Map<string, NodeJS.Timeout>()
  let isClosing = false

  const setAlarm = (callId: string, waitMs: number): void => {
    if (isClosing || waitMs > CHECK_INTERVAL_MS * 2 || alarms.has(callId)) return
    const ring = (): void => {
      alarms.delete(callId)
      endCall(context, callId, () => undefined).catch((error: unknown) =>
        log.error({ err: error }, 'a call was not ended'),
      )
    }
    // A timer may fire a millisecond before the clock agrees.
    alarms.set(callId, setTimeout(ring, waitMs + 5))
  }

  const check = async (): Promise<void> => {
    const now = new Date()
    const calls = await listCallsUnderWay(db)
    for (const side of SIDES) {
      const held = calls.filter((call) => io.sockets.sockets.has(call[`${side}SocketId`] ?? ''))
      const heldIds = held.map(({ id }) => id)
      await markSeen(db, side, heldIds, now)
    }
    for (const call of calls) {
      if (dueEnding(call, now) || isAbandoned(call, now))
        await endCall(context, call.id, (fresh) =>
          isAbandoned(fresh, now) ? 'dropped' : undefined,
        )
      if (call.deadline && call.deadline > now) setAlarm(call.id, +call.deadline - Date.now())
    }
  }

  scheduler.every(CHECK_INTERVAL_MS, check)
  app.addHook('preClose', async () => {
    isClosing = true
    for (const alarm of alarms.values()) clearTimeout(alarm)
  })
  return check
}
