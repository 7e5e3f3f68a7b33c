import { defineRoute } from '../api/route'
import { idParamsSchema, listOf } from '../api/schemas'
import { signedInSchema } from '../auth/schemas'
import {
  assertionOptionsSchema,
  assertionSchema,
  attestationOptionsSchema,
  attestationSchema,
  passkeySchema,
} from './schemas'

export const startPasskeySignInRoute = defineRoute({
  method: 'POST',
  path: '/auth/passkey/options',
  summary: 'A challenge for a passkey to sign',
  access: 'public',
  response: assertionOptionsSchema,
})

export const passkeySignInRoute = defineRoute({
  method: 'POST',
  path: '/auth/passkey',
  summary: 'Signs in with a passkey',
  access: 'public',
  body: assertionSchema,
  response: signedInSchema,
})

export const startAddingPasskeyRoute = defineRoute({
  method: 'POST',
  path: '/passkeys/options',
  summary: 'What a device needs to make a passkey',
  response: attestationOptionsSchema,
})

export const addPasskeyRoute = defineRoute({
  method: 'POST',
  path: '/passkeys',
  summary: 'Adds a passkey',
  body: attestationSchema,
  response: passkeySchema,
  status: 201,
})

export const listPasskeysRoute = defineRoute({
  method: 'GET',
  path: '/passkeys',
  summary: "The caller's passkeys",
  response: listOf(passkeySchema),
})

export const removePasskeyRoute = defineRoute({
  method: 'DELETE',
  path: '/passkeys/:id',
  summary: 'Removes a passkey',
  params: idParamsSchema,
})
