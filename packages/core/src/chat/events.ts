import type { z } from 'zod'
import { channelReadSchema, type Message, sendMessageSchema } from './schemas'

export const chatClientEvents = {
  'message:send': sendMessageSchema,
  'channel:read': channelReadSchema,
} satisfies Record<string, z.ZodType>

export type RefusalCode = 'frozen' | 'invalid' | 'not_found' | 'rate_limited'

export type ChatServerEvents = {
  'message:new': Message
  'message:ack': { clientId: string; id: string; seq: number }
  'message:refused': { clientId: string | null; code: RefusalCode }
  'channel:frozen': { channelId: string }
  'channel:read': { channelId: string; seq: number; userId: string }
}
