import { z } from 'zod'
import { instantSchema } from '../api/schemas'
import { personSchema } from '../people/schemas'

export const blockSchema = z.object({
  /** The account: the caregiver's, when a ward was blocked. */
  blockedId: z.string(),
  /** The profile that the blocker was looking at, so that they know the name. */
  person: personSchema,
  createdAt: instantSchema,
})
