import { z } from 'zod'
import { idSchema } from '../api/schemas'

export const CALL_KINDS = ['voice', 'verification'] as const
export type CallKind = (typeof CALL_KINDS)[number]

export const callClientEvents = {
  'call:invite': z.object({ channelId: idSchema, kind: z.enum(CALL_KINDS) }),
} satisfies Record<string, z.ZodType>

export type CallServerEvents = {
  'call:ringing': { callId: string; channelId: string; kind: CallKind }
  'call:incoming': { callId: string; channelId: string; kind: CallKind }
  'call:ended': { callId: string }
}
