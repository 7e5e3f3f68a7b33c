import { signedInSchema, type Tokens } from '@saathi/core/auth/schemas'
import { vault } from '../utils/vault'

export type SavedSignIn = Tokens & { accountId: string }

const savedSignInSchema = signedInSchema.omit({ user: true })

/** What cannot be read, as after a restore to another phone, counts as signed out. */
export async function readSavedSignIn(): Promise<SavedSignIn | null> {
  try {
    return savedSignInSchema.parse(JSON.parse((await vault.read()) ?? ''))
  } catch {
    return null
  }
}

export function saveSignIn({ accountId, accessToken, refreshToken }: SavedSignIn): Promise<void> {
  return vault.write(JSON.stringify({ accountId, accessToken, refreshToken }))
}
