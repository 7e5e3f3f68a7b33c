import { z } from 'zod'
import { instantSchema } from '../api/schemas'
import { personSchema } from '../people/schemas'
import {
  filedReportSchema,
  messageCopySchema,
  profileCopySchema,
  REPORT_REASONS,
  REPORT_STATES,
} from '../reports/schemas'
import { MODERATION_ACTIONS } from './rules'

const actionSchema = z.object({
  id: z.string(),
  action: z.enum(MODERATION_ACTIONS),
  moderator: personSchema,
  createdAt: instantSchema,
})

export const reportSchema = filedReportSchema.extend({
  state: z.enum(REPORT_STATES),
  reporterId: z.string(),
  reporter: personSchema,
  target: personSchema,
  isTargetSuspended: z.boolean(),
  /** Against the same account, by anyone, whatever became of them. */
  earlierReports: z.number(),
  evidence: z.object({
    /** Null once the account is erased. */
    profile: profileCopySchema.nullable(),
    messages: z.array(messageCopySchema),
  }),
  /** Oldest first. */
  actions: z.array(actionSchema),
})
export type Report = z.infer<typeof reportSchema>

/** It holds nothing that could point to the reporter: no note, and not the time of the report. */
export const warningSchema = z.object({
  id: z.string(),
  reason: z.enum(REPORT_REASONS),
  createdAt: instantSchema,
})
export type Warning = z.infer<typeof warningSchema>
