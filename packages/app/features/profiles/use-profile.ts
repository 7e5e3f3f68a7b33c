import { getProfileRoute } from '@saathi/core/profiles/routes'
import type { Profile } from '@saathi/core/profiles/schemas'
import { type UseQueryResult, useQuery } from '@tanstack/react-query'
import { useActingWardId } from '../../stores/acting'
import { callApi } from '../../utils/api'

/** A profile as the user, or the ward they act for, sees it. */
export function useProfile(id: string): UseQueryResult<Profile> {
  const actingForWardId = useActingWardId()
  return useQuery({
    queryKey: ['profiles', id, actingForWardId ?? null],
    queryFn: ({ signal }) =>
      callApi(getProfileRoute, { params: { id }, query: { actingForWardId }, signal }),
  })
}
