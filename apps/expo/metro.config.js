const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)
const serverUrl = process.env.EXPO_PUBLIC_API_URL ?? ''

// The address is compiled in, so a cached build must not carry an older one.
config.cacheVersion += serverUrl

// Phones refuse plain http in a release build, and such a build has no other way to find its server.
config.resolver.resolveRequest = (context, name, platform) => {
  const isPhoneRelease = platform !== 'web' && !context.dev
  if (isPhoneRelease && name.endsWith('/server-url') && !serverUrl.startsWith('https://')) {
    throw new Error('EXPO_PUBLIC_API_URL: a release build needs the https address of its server.')
  }
  return context.resolveRequest(context, name, platform)
}

module.exports = config
