import {
  acknowledgeWarningRoute,
  decideReportRoute,
  liftSuspensionRoute,
  listReportsRoute,
  listWarningsRoute,
} from '@saathi/core/moderation/routes'
import { only } from '@saathi/queries/db'
import { acknowledgeWarning, listUnreadWarnings } from '@saathi/queries/moderation'
import { listReports } from '@saathi/queries/reports'
import type { Context } from '../context'
import { Refusal } from '../refusal'
import { decideReport, liftSuspension, requireReport } from './decide'
import { presentReports } from './present'

export function registerModeration(context: Context): void {
  const { serve, db, hub } = context

  serve(listReportsRoute, async ({ viewer, query }) => {
    const { items, nextCursor } = await listReports(db, viewer.id, query)
    return { items: await presentReports(db, viewer.id, items), nextCursor }
  })

  serve(decideReportRoute, async ({ viewer, params, body }) => {
    await decideReport(context, viewer.id, params.id, body.state)
    const report = await requireReport(db, viewer.id, params.id)
    return only(await presentReports(db, viewer.id, [report]))
  })

  serve(liftSuspensionRoute, ({ viewer, params }) => liftSuspension(context, viewer.id, params.id))

  serve(listWarningsRoute, async ({ viewer, query }) => {
    const { items, nextCursor } = await listUnreadWarnings(db, viewer.id, query)
    return {
      items: items.map((warning) => ({ ...warning, createdAt: warning.createdAt.toISOString() })),
      nextCursor,
    }
  })

  serve(acknowledgeWarningRoute, async ({ viewer, params }) => {
    if (!(await acknowledgeWarning(db, viewer.id, params.id))) throw new Refusal('not_found')
    hub.changed([viewer.id], 'me')
  })
}
