import * as SecureStore from 'expo-secure-store'

const KEY = 'sign-in'

// A refresh may run while the phone is locked, and a backup must not carry tokens to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

/** Holds the one secret that the app has. */
export const vault = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (secret: string): Promise<void> => SecureStore.setItemAsync(KEY, secret, OPTIONS),
  clear: (): Promise<void> => SecureStore.deleteItemAsync(KEY, OPTIONS),
  /** Only a browser runs several copies of the app at once. */
  onChangeElsewhere(_listener: () => void): void {},
}
