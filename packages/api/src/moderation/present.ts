import type { Report } from '@saathi/core/moderation/schemas'
import type { Person } from '@saathi/core/people/schemas'
import type { Db } from '@saathi/queries/db'
import { type ActionRow, listActionsAgainst } from '@saathi/queries/moderation'
import { loadPeople } from '@saathi/queries/people'
import { type QueuedReportRow, toFiledReport } from '@saathi/queries/reports'
import { toPerson } from '../people/present'

function belongsTo(report: QueuedReportRow, action: ActionRow): boolean {
  if (action.reportId) return action.reportId === report.id
  return (
    report.state === 'suspended' &&
    action.targetUserId === report.targetUserId &&
    action.createdAt >= report.createdAt
  )
}

/** Any number of reports, in two queries. */
export async function presentReports(
  db: Db,
  moderatorId: string,
  rows: QueuedReportRow[],
): Promise<Report[]> {
  const actions = await listActionsAgainst(
    db,
    rows.map((row) => row.targetUserId),
  )
  const people = await loadPeople(db, moderatorId, [
    ...rows.flatMap((row) => [row.reporterId, row.targetProfileId]),
    ...actions.map((action) => action.moderatorId),
  ])
  const personOf = (id: string): Person => {
    const person = people.get(id)
    if (!person) throw new Error('A report names a profile that does not exist')
    return toPerson(person)
  }

  return rows.map((row) => ({
    ...toFiledReport(row),
    state: row.state,
    reporterId: row.reporterId,
    reporter: personOf(row.reporterId),
    target: personOf(row.targetProfileId),
    isTargetSuspended: row.isTargetSuspended,
    earlierReports: row.earlierReports,
    evidence: { profile: row.profileCopy, messages: row.messageCopies },
    actions: actions
      .filter((action) => belongsTo(row, action))
      .map(({ id, action, moderatorId, createdAt }) => ({
        id,
        action,
        moderator: personOf(moderatorId),
        createdAt: createdAt.toISOString(),
      })),
  }))
}
