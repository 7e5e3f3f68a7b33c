import { z } from 'zod'
import { defineRoute } from '../api/route'
import { idParamsSchema, listOf } from '../api/schemas'
import { channelSchema, messagePageSchema, PAGE_SIZE, seqSchema } from './schemas'

export const listChannelsRoute = defineRoute({
  method: 'GET',
  path: '/channels',
  summary: "All of the caller's chats, latest first",
  response: listOf(channelSchema),
})

export const getChannelRoute = defineRoute({
  method: 'GET',
  path: '/channels/:id',
  summary: 'One chat',
  params: idParamsSchema,
  response: channelSchema,
})

const seqParamSchema = z.coerce.number<number>().pipe(seqSchema).optional()

export const listMessagesRoute = defineRoute({
  method: 'GET',
  path: '/channels/:id/messages',
  summary: 'A page of messages, oldest first, with their senders',
  params: idParamsSchema,
  query: z.object({
    after: seqParamSchema,
    before: seqParamSchema,
    /** A page's `nextCursor`. It moves `after` if that is given, and otherwise `before`. */
    cursor: seqParamSchema,
    limit: z.coerce.number<number>().int().min(1).max(PAGE_SIZE.max).default(PAGE_SIZE.usual),
  }),
  response: messagePageSchema,
})
