import Constants from 'expo-constants'

const DEFAULT_PORT = 4000

/** A development build finds the server on the computer that serves its script. */
function developmentServerUrl(): string {
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '')
  if (!__DEV__ || !host) throw new Error('Set EXPO_PUBLIC_API_URL to the address of the server.')
  return `http://${host}:${DEFAULT_PORT}`
}

export const SERVER_URL: string = (
  process.env.EXPO_PUBLIC_API_URL || developmentServerUrl()
).replace(/\/+$/, '')
