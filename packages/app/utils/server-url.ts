import Constants from 'expo-constants'

const DEFAULT_PORT = 4000

/** A development build finds the server on the computer that serves its script. */
function developmentServerUrl(): string {
  return `http://${Constants.expoConfig?.hostUri?.replace(/:\d+$/, '')}:${DEFAULT_PORT}`
}

/** Metro refuses to make a release build without the setting. */
export const SERVER_URL: string = (
  process.env.EXPO_PUBLIC_API_URL || developmentServerUrl()
).replace(/\/+$/, '')
