import { z } from 'zod'
import { pageQuerySchema } from '../api/paging'
import { defineRoute } from '../api/route'
import { idParamsSchema, listOf } from '../api/schemas'
import { REPORT_STATES } from '../reports/schemas'
import { DECISIONS } from './rules'
import { reportSchema, warningSchema } from './schemas'

export const listReportsRoute = defineRoute({
  method: 'GET',
  path: '/moderation/reports',
  summary: 'The reports about everyone but the caller, newest first',
  access: 'moderator',
  query: pageQuerySchema.extend({ state: z.enum(REPORT_STATES).optional() }),
  response: listOf(reportSchema),
})

export const decideReportRoute = defineRoute({
  method: 'PATCH',
  path: '/moderation/reports/:id',
  summary: 'Dismisses a report, or warns or suspends the reported account',
  access: 'moderator',
  params: idParamsSchema,
  body: z.object({ state: z.enum(DECISIONS) }),
  response: reportSchema,
})

export const liftSuspensionRoute = defineRoute({
  method: 'DELETE',
  path: '/moderation/suspensions/:id',
  summary: "Lifts an account's suspension",
  access: 'moderator',
  params: idParamsSchema,
})

export const listWarningsRoute = defineRoute({
  method: 'GET',
  path: '/warnings',
  summary: 'The warnings that the caller has not acknowledged, oldest first',
  query: pageQuerySchema,
  response: listOf(warningSchema),
})

export const acknowledgeWarningRoute = defineRoute({
  method: 'POST',
  path: '/warnings/:id/acknowledgement',
  summary: 'Records that the caller has read a warning',
  params: idParamsSchema,
})
