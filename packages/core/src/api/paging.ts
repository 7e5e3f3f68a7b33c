import { z } from 'zod'

export const MAX_PAGE_SIZE = 200

/** The query of a list that runs in order of time. A cursor is the last row's time and id. */
export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,13}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/)
    .optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(50),
})
export type PageQuery = z.output<typeof pageQuerySchema>
