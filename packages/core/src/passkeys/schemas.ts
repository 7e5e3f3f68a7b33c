import { z } from 'zod'
import { instantSchema } from '../api/schemas'

export const MAX_PASSKEYS = 10

const base64Url = (max: number): z.ZodString =>
  z
    .string()
    .max(max)
    .regex(/^[\w-]+$/)

/** WebAuthn allows a credential id of 1,023 bytes. */
const credential = { id: base64Url(1364), rawId: base64Url(1364), type: z.literal('public-key') }
const clientDataJSON = base64Url(4000)

export const assertionSchema = z.object({
  ...credential,
  response: z.object({
    clientDataJSON,
    authenticatorData: base64Url(4000),
    signature: base64Url(8000),
  }),
})
export type Assertion = z.infer<typeof assertionSchema>

export const attestationSchema = z.object({
  ...credential,
  response: z.object({ clientDataJSON, attestationObject: base64Url(16_000) }),
})
export type Attestation = z.infer<typeof attestationSchema>

export const assertionOptionsSchema = z.object({
  challenge: z.string(),
  rpId: z.string().optional(),
  timeout: z.number().optional(),
  userVerification: z.literal('required'),
})
export type AssertionOptions = z.infer<typeof assertionOptionsSchema>

export const attestationOptionsSchema = z.object({
  challenge: z.string(),
  rp: z.object({ id: z.string().optional(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ alg: z.number(), type: z.literal('public-key') })),
  timeout: z.number().optional(),
  excludeCredentials: z.array(z.object({ id: z.string(), type: z.literal('public-key') })),
  authenticatorSelection: z.object({
    residentKey: z.literal('required'),
    requireResidentKey: z.literal(true),
    userVerification: z.literal('required'),
  }),
  attestation: z.literal('none'),
})
export type AttestationOptions = z.infer<typeof attestationOptionsSchema>

export const passkeySchema = z.object({
  id: z.string(),
  createdAt: instantSchema,
  lastUsedAt: instantSchema.nullable(),
})
export type Passkey = z.infer<typeof passkeySchema>
