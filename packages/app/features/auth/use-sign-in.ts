import type { SignedIn } from '@saathi/core/auth/schemas'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'
import { useAppNavigation } from '../../navigation/hooks'
import { startSession } from '../../stores/session'
import { hasErrorCode } from '../../utils/api-error'

/** The ending that a code and a passkey share. */
export function useSignIn<Proof = void>(
  prove: (proof: Proof) => Promise<SignedIn>,
): UseMutationResult<void, Error, Proof> {
  const navigation = useAppNavigation()
  return useMutation({
    mutationFn: async (proof: Proof) => startSession(await prove(proof)),
    onError: (error) => {
      if (hasErrorCode(error, 'suspended')) navigation.replace('Suspended')
    },
  })
}
