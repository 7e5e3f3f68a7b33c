import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import type { Query } from '@tanstack/react-query'
import { persistQueryClient } from '@tanstack/react-query-persist-client'
import Constants from 'expo-constants'
import { storageOf } from '../../stores/account-storage'
import { CACHE_KEY } from '../../stores/session'
import { isRefusal } from '../../utils/api-error'
import { CACHE_LIFE_MS, queryClient } from './client'
import { fitCache } from './fit-cache'

// Android cannot read a value over 2 MB, and a Devanagari letter takes three bytes.
const MAX_LENGTH = 600_000

function isWorthSaving({ state, meta, queryKey }: Query): boolean {
  const isPrivate = meta?.isSaved === false || queryKey[0] === 'moderation'
  return state.data !== undefined && !isPrivate && !isRefusal(state.error)
}

/** Loads the account's cache and keeps saving it. Each version of the app starts a new one. */
export function openSavedCache(accountId: string): [stop: () => void, loaded: Promise<void>] {
  const [stop, restored] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage: storageOf(accountId),
      key: CACHE_KEY,
      serialize: (cache) => fitCache(cache, MAX_LENGTH),
    }),
    maxAge: CACHE_LIFE_MS,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: { shouldDehydrateQuery: isWorthSaving, shouldDehydrateMutation: () => false },
  })
  // A cache that cannot be read has been thrown away by now, and the app starts without one.
  const loaded = restored
    .catch(() => undefined)
    .then(() => queryClient.invalidateQueries({ refetchType: 'none' }))
  return [stop, loaded]
}
