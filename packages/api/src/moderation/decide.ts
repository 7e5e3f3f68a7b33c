import { type Decision, decisionsLeft } from '@saathi/core/moderation/rules'
import { findAccount, updateAccount } from '@saathi/queries/accounts'
import { cancelPendingRequests } from '@saathi/queries/connections'
import type { Db } from '@saathi/queries/db'
import { recordAction } from '@saathi/queries/moderation'
import { listReports, type QueuedReportRow, setReportState } from '@saathi/queries/reports'
import { changeUser } from '@saathi/queries/users'
import type { Services } from '../context'
import { Refusal } from '../refusal'
import { tellModerators } from './announce'

export async function requireReport(
  db: Db,
  moderatorId: string,
  id: string,
): Promise<QueuedReportRow> {
  const [report] = (await listReports(db, moderatorId, { id, limit: 1 })).items
  if (!report) throw new Refusal('not_found')
  return report
}

export async function decideReport(
  services: Services,
  moderatorId: string,
  reportId: string,
  decision: Decision,
): Promise<void> {
  const { db, hub, events } = services
  const { targetUserId } = await requireReport(db, moderatorId, reportId)

  const isNewlySuspended = await changeUser(db, targetUserId, async (tx) => {
    const { state, isTargetSuspended } = await requireReport(tx, moderatorId, reportId)
    if (!decisionsLeft(state, isTargetSuspended).includes(decision)) {
      if (decision === state) return false
      throw new Refusal('invalid', { state: 'already_decided' })
    }
    await setReportState(tx, reportId, decision)
    await recordAction(tx, { moderatorId, targetUserId, reportId, action: decision })
    if (decision !== 'suspended' || isTargetSuspended) return false
    await updateAccount(tx, targetUserId, { suspendedAt: new Date() })
    // As after a block, so that a sender's count of waiting requests cannot tell the two apart.
    await cancelPendingRequests(tx, targetUserId)
    return true
  })

  if (isNewlySuspended) {
    await events.emit('account:closed', { userId: targetUserId, cause: 'suspended' })
  }
  if (decision === 'warned') hub.changed([targetUserId], 'me')
  await tellModerators(services, targetUserId)
}

export async function liftSuspension(
  services: Services,
  moderatorId: string,
  targetUserId: string,
): Promise<void> {
  const wasSuspended = await changeUser(services.db, targetUserId, async (tx) => {
    const account = await findAccount(tx, targetUserId)
    if (!account) throw new Refusal('not_found')
    if (!account.suspendedAt) return false
    await updateAccount(tx, targetUserId, { suspendedAt: null })
    await recordAction(tx, { moderatorId, targetUserId, action: 'lifted' })
    return true
  })
  if (!wasSuspended) return
  await services.events.emit('account:reopened', { userId: targetUserId })
  await tellModerators(services, targetUserId)
}
