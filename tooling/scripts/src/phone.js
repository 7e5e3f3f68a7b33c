import { spawn } from 'node:child_process'
import { lanNetwork } from 'lan-network'
import { build, runServer } from './built-server'

// A phone reaches this computer over the local network, not on its loopback address.
const { env } = process
env.HOST ||= '0.0.0.0'
env.PUBLIC_URL ||= `http://${(await lanNetwork()).address}:${env.PORT || 4000}`
build()
await runServer()
console.log(
  'Open the development build on a phone on the same network. docs/operating.md says how to make one.',
)
spawn('expo start --dev-client', {
  cwd: 'apps/expo',
  shell: true,
  stdio: 'inherit',
  env: { ...env, PORT: undefined, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: env.PUBLIC_URL },
}).once('close', () => process.kill(process.pid, 'SIGTERM'))
