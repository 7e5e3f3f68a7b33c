import type { Assertion, AssertionOptions } from '@saathi/core/passkeys/schemas'
import { type AccountRow, findAccount } from '@saathi/queries/accounts'
import { findPasskey, insertChallenge, markPasskeyUsed } from '@saathi/queries/passkeys'
import { generateAuthenticationOptions, verifyAuthenticationResponse } from '@simplewebauthn/server'
import type { Services } from '../context'
import { Refusal } from '../refusal'
import { CHALLENGE_LIFE_MS, expectationsFor, relyingPartyId } from './relying-party'

/** It names no credentials, so it cannot show who has an account. */
export async function offerAssertion({ db, settings }: Services): Promise<AssertionOptions> {
  const options = await generateAuthenticationOptions({
    rpID: relyingPartyId(settings),
    timeout: CHALLENGE_LIFE_MS,
  })
  await insertChallenge(db, options.challenge, null)
  return { ...options, userVerification: 'required' }
}

export async function accountOfAssertion(
  services: Services,
  assertion: Assertion,
): Promise<AccountRow> {
  const { db } = services
  const passkey = await findPasskey(db, assertion.id)
  if (!passkey) throw new Refusal('unauthorized')

  // The library throws for every answer that it does not accept.
  const result = await verifyAuthenticationResponse({
    ...expectationsFor(services, null),
    response: { ...assertion, clientExtensionResults: {} },
    credential: {
      id: passkey.credentialId,
      publicKey: new Uint8Array(passkey.publicKey),
      counter: passkey.counter,
    },
  }).catch(() => undefined)
  if (!result?.verified) throw new Refusal('unauthorized')

  const account = await findAccount(db, passkey.accountId)
  if (!account?.email) throw new Refusal('unauthorized')
  await markPasskeyUsed(db, passkey.id, result.authenticationInfo.newCounter)
  return account
}
