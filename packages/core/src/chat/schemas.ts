import { z } from 'zod'
import { idSchema, instantSchema } from '../api/schemas'
import { personSchema } from '../people/schemas'
import { INTERESTS, TALK_PREFERENCES } from '../profiles/codes'
import { textSchema } from '../text/schemas'

export const MESSAGE_LENGTH = { min: 1, max: 4000 }
export const MESSAGE_KINDS = ['text', 'missed_call'] as const
export const CHANNEL_KINDS = ['direct', 'group'] as const

export const seqSchema = z.int32().min(0)

export const messageSchema = z.object({
  id: z.string(),
  channelId: z.string(),
  seq: z.number(),
  senderId: z.string(),
  actingForWardId: z.string().nullable(),
  clientId: z.string(),
  kind: z.enum(MESSAGE_KINDS),
  text: z.string(),
  createdAt: instantSchema,
})
export type Message = z.infer<typeof messageSchema>

export const sendMessageSchema = z.object({
  channelId: idSchema,
  clientId: idSchema,
  text: textSchema(MESSAGE_LENGTH),
})

export const channelReadSchema = z.object({ channelId: idSchema, seq: seqSchema })

export const channelSchema = z.object({
  id: z.string(),
  kind: z.enum(CHANNEL_KINDS),
  unreadCount: z.number(),
  frozen: z.boolean(),
  lastMessage: messageSchema.nullable(),
  /** The newest message that the reader has seen. */
  readSeq: z.number(),
  /** The ward for whom the reader is in this chat. */
  ward: personSchema.nullable(),
  /** The other side of a one-to-one chat. */
  buddy: personSchema
    .extend({
      readSeq: z.number(),
      talkPreferences: z.array(z.enum(TALK_PREFERENCES)),
      sharedInterests: z.array(z.enum(INTERESTS)),
    })
    .nullable(),
  group: z.object({ id: z.string(), name: z.string() }).nullable(),
})
export type Channel = z.infer<typeof channelSchema>
