import { startSignInRoute } from '@saathi/core/auth/routes'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'
import { currentLanguage } from '../../provider/i18n/language'
import { callApi } from '../../utils/api'

export function useSendCode(): UseMutationResult<undefined, Error, string> {
  return useMutation({
    mutationFn: (email: string) =>
      callApi(startSignInRoute, { body: { email, language: currentLanguage() } }),
  })
}
