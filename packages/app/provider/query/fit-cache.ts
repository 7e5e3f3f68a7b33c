import type { PersistedClient } from '@tanstack/react-query-persist-client'

/**
 * The cache as JSON of about `maxLength` characters at most, keeping what was loaded last. Each
 * query is saved as a success: a failed reload leaves the copy from before.
 */
export function fitCache(cache: PersistedClient, maxLength: number): string {
  let room = maxLength
  const queries = cache.clientState.queries
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const length = JSON.stringify(query).length + 1
      if (length > room) return false
      room -= length
      return true
    })
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } })
}
