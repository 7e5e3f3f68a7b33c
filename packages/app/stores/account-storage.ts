import AsyncStorage from '@react-native-async-storage/async-storage'
import { create, type StateCreator, type StoreApi, type UseBoundStore } from 'zustand'
import { createJSONStorage, type PersistOptions, persist } from 'zustand/middleware'

type AccountStorage = {
  getItem(name: string): Promise<string | null>
  setItem(name: string, value: string): Promise<void>
  removeItem(name: string): Promise<void>
}

type AccountStore = { load(): Promise<void> | void; forget(): void; loading?: Promise<void> | void }

const stores: AccountStore[] = []
let openAccountId: string | null = null

function prefixOf(accountId: string): string {
  return `account:${accountId}:`
}

/** One account's keys. Once it has signed out they read as empty, and late writes are dropped. */
export function storageOf(
  accountId: string | null,
): AccountStorage & { listNames(): Promise<string[]> } {
  const keyOf = (name: string): string | null =>
    accountId !== null && accountId === openAccountId ? prefixOf(accountId) + name : null
  return {
    async getItem(name) {
      const key = keyOf(name)
      return key && AsyncStorage.getItem(key)
    },
    async setItem(name, value) {
      const key = keyOf(name)
      if (key) await AsyncStorage.setItem(key, value)
    },
    async removeItem(name) {
      const key = keyOf(name)
      if (key) await AsyncStorage.removeItem(key)
    },
    async listNames() {
      const prefix = keyOf('')
      if (!prefix) return []
      const keys = await AsyncStorage.getAllKeys()
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length))
    },
  }
}

/** The keys of whoever is signed in at the moment of each call. */
export const accountStorage: AccountStorage = {
  getItem: (name) => storageOf(openAccountId).getItem(name),
  setItem: (name, value) => storageOf(openAccountId).setItem(name, value),
  removeItem: (name) => storageOf(openAccountId).removeItem(name),
}

/**
 * A zustand store that is saved for the signed-in account. It goes back to its first state when
 * the account leaves, and is loaded again before the next account's screens show.
 */
export function createAccountStore<State>(
  name: string,
  initialize: StateCreator<State, [['zustand/persist', unknown]]>,
  options: Pick<PersistOptions<State, Partial<State>>, 'partialize' | 'version' | 'migrate'> = {},
): UseBoundStore<StoreApi<State>> {
  const useStore = create<State>()(
    persist(initialize, {
      ...options,
      name,
      storage: createJSONStorage<Partial<State>>(() => accountStorage),
      skipHydration: true,
    }),
  )
  stores.push({
    load: useStore.persist.rehydrate,
    loading: useStore.persist.rehydrate(),
    forget: () => useStore.setState(useStore.getInitialState(), true),
  })
  return useStore
}

/** Resolves once every account store that exists so far holds what was saved. */
export async function accountStoresLoaded(): Promise<void> {
  await Promise.all(stores.map((store) => store.loading))
}

export async function openAccountStorage(accountId: string): Promise<void> {
  openAccountId = accountId
  for (const store of stores) store.loading = store.load()
  await accountStoresLoaded()
}

/** Empties the stores in memory, and leaves what is saved as it is. */
export function closeAccountStorage(): void {
  openAccountId = null
  for (const store of stores) store.forget()
}

export async function wipeAccountStorage(accountId: string, onlyNames?: string[]): Promise<void> {
  const prefix = prefixOf(accountId)
  const keys = onlyNames?.map((name) => prefix + name) ?? (await AsyncStorage.getAllKeys())
  const ownKeys = keys.filter((key) => key.startsWith(prefix))
  if (ownKeys.length > 0) await AsyncStorage.multiRemove(ownKeys)
}
