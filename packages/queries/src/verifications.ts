import { calls } from '@saathi/db/schema/calls'
import { and, eq, isNotNull, sql } from 'drizzle-orm'
import { type CallRow, involves, updateCalls } from './calls'
import type { Db } from './db'
import { updateUser } from './users'

const { id, callerId, calleeId, startedAt, endedAt, callerConfirmed, calleeConfirmed } = calls
const verification = {
  id,
  callerId,
  calleeId,
  startedAt,
  endedAt,
  callerConfirmed,
  calleeConfirmed,
}

type Verification = Pick<CallRow, keyof typeof verification>

export function listVerifications(db: Db, userId: string): Promise<Verification[]> {
  return db
    .select(verification)
    .from(calls)
    .where(and(involves([userId]), eq(calls.hasVideo, true), isNotNull(startedAt)))
    .orderBy(startedAt)
}

/** How many callees have confirmed this user as they are now. */
export function countConfirmations(db: Db, userId: string): Promise<number> {
  const counts = and(eq(calls.callerEarns, true), eq(calleeConfirmed, true))
  return db.$count(calls, and(eq(callerId, userId), counts))
}

/**
 * For a new photo or birth date, inside `changeUser`. It removes the badge, and no call from before
 * counts toward the next one, even if it is confirmed later.
 */
export async function resetVerification(tx: Db, userId: string): Promise<void> {
  await updateUser(tx, userId, { verified: false })
  await updateCalls(tx, involves([userId]), {
    callerEarns: sql`${calls.callerEarns} and ${callerId} <> ${userId}`,
    callerVouches: sql`${calls.callerVouches} and ${callerId} <> ${userId}`,
    calleeEarns: sql`${calls.calleeEarns} and ${calleeId} <> ${userId}`,
    calleeVouches: sql`${calls.calleeVouches} and ${calleeId} <> ${userId}`,
  })
}
