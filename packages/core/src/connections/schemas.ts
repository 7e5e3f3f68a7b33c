import { z } from 'zod'
import { instantSchema } from '../api/schemas'
import { cardSchema } from '../people/schemas'

export const CONNECTION_STATES = ['pending', 'accepted', 'declined', 'cancelled'] as const
export type ConnectionState = (typeof CONNECTION_STATES)[number]

export const connectionSchema = z.object({
  id: z.string(),
  /** The sender's account: the caregiver's, when `actingForWardId` is set. */
  fromId: z.string(),
  /** The profile that was asked: a user's id or a ward's. */
  toId: z.string(),
  actingForWardId: z.string().nullable(),
  state: z.enum(CONNECTION_STATES),
  direction: z.enum(['incoming', 'outgoing']),
  channelId: z.string().nullable(),
  /** The other side. */
  card: cardSchema,
  createdAt: instantSchema,
})
export type Connection = z.infer<typeof connectionSchema>
