import { z } from 'zod'
import { userSchema } from '../profiles/schemas'
import { codeSchema, emailSchema } from './fields'

export const verifyCodeSchema = z.object({ email: emailSchema, code: codeSchema })

export const refreshTokenSchema = z.object({ refreshToken: z.string().min(1).max(200) })

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() })
export type Tokens = z.infer<typeof tokensSchema>

export const signedInSchema = tokensSchema.extend({
  /** Also the user's id once onboarding is done. */
  accountId: z.string(),
  user: userSchema.nullable(),
})
export type SignedIn = z.infer<typeof signedInSchema>
