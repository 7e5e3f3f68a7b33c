import { createRequire } from 'node:module'
import { expect, test, vi } from 'vitest'

const require = createRequire(import.meta.url)

function resolveServerUrl(address, platform, dev = false) {
  vi.stubEnv('EXPO_PUBLIC_API_URL', address)
  delete require.cache[require.resolve('../../metro.config.js')]
  const { resolveRequest } = require('../../metro.config.js').resolver
  return resolveRequest({ dev, resolveRequest: () => 'resolved' }, './server-url', platform)
}

test('only a release build for a phone needs an https address', () => {
  expect(() => resolveServerUrl('', 'ios')).toThrow('EXPO_PUBLIC_API_URL')
  expect(() => resolveServerUrl('http://example.org', 'android')).toThrow('EXPO_PUBLIC_API_URL')
  expect(resolveServerUrl('https://example.org', 'android')).toBe('resolved')
  expect(resolveServerUrl('', 'android', true)).toBe('resolved')
  expect(resolveServerUrl('', 'web')).toBe('resolved')
})
