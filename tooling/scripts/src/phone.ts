import { spawn } from 'node:child_process'
import { createRequire } from 'node:module'
import { resolve } from 'node:path'
import { build, runServer } from './built-server'

// lan-network can only be required, not imported.
const { lanNetwork }: typeof import('lan-network') = createRequire(import.meta.url)('lan-network')

// A phone reaches this computer over the local network, not on its loopback address.
const { env } = process
env.HOST ||= '0.0.0.0'
env.PUBLIC_URL ||= `http://${(await lanNetwork()).address}:${env.PORT || 4000}`

build()
await runServer()

console.log(
  'Open the development build on a phone on the same network. docs/operating.md says how to make one.',
)
const expo = spawn(
  process.execPath,
  [resolve('node_modules/expo/bin/cli'), 'start', '--dev-client'],
  {
    cwd: 'apps/expo',
    stdio: 'inherit',
    env: { ...env, PORT: undefined, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: env.PUBLIC_URL },
  },
)

// The two stop together.
expo.once('close', () => process.kill(process.pid, 'SIGTERM'))
process.once('exit', () => expo.kill())
