import { takeChallenge } from '@saathi/queries/passkeys'
import type { Services } from '../context'
import type { Settings } from '../settings'

/** Generous, for someone who answers the device's prompt with a switch or a screen reader. */
export const CHALLENGE_LIFE_MS = 10 * 60_000

/** The keys that every authenticator makes: EdDSA, ES256 and RS256. */
export const ALGORITHMS = [-8, -7, -257]

type Expectations = {
  expectedRPID: string
  expectedOrigin: string[]
  expectedChallenge: (challenge: string) => Promise<boolean>
}

export function relyingPartyId({ publicUrl }: Settings): string {
  return new URL(publicUrl).hostname
}

export function oldestLiveChallenge(): Date {
  return new Date(Date.now() - CHALLENGE_LIFE_MS)
}

/** iOS names the domain as the origin, and Android the app's signing certificate. */
function phoneOrigins(settings: Settings): string[] {
  const hashes = (settings.androidApp?.certificates ?? []).map((fingerprint) =>
    Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url'),
  )
  return [
    ...(settings.iosAppId ? [`https://${relyingPartyId(settings)}`] : []),
    ...hashes.map((hash) => `android:apk-key-hash:${hash}`),
  ]
}

/** What a device's answer must match. Checking it uses the challenge up. */
export function expectationsFor(
  { db, settings }: Services,
  accountId: string | null,
): Expectations {
  return {
    expectedRPID: relyingPartyId(settings),
    expectedOrigin: [settings.publicUrl, ...phoneOrigins(settings)],
    expectedChallenge: (challenge) =>
      takeChallenge(db, challenge, accountId, oldestLiveChallenge()),
  }
}
