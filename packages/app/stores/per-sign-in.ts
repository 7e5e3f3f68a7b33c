import { currentSignIn, onSignOut } from './session'

/** Something that starts on first use and is stopped the moment its account leaves. */
export function perSignIn<Service extends { stop(): void }>(
  start: (accountId: string) => Service,
): () => Service {
  let service: Service | undefined
  onSignOut(() => {
    service?.stop()
    service = undefined
  })
  return () => {
    const signIn = currentSignIn()
    if (!signIn) throw new Error('Nobody is signed in.')
    service ??= start(signIn.accountId)
    return service
  }
}
