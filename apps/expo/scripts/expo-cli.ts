import { spawnSync } from 'node:child_process'
import { join } from 'node:path'

export const APP_FOLDER = join(__dirname, '..')

/** Runs an Expo command that asks nothing of Expo's own servers. */
export function runExpo(args: string[], env: NodeJS.ProcessEnv = {}, cwd = APP_FOLDER): void {
  const { status } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    stdio: 'inherit',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  })
  if (status !== 0) throw new Error(`expo ${args[0]} failed.`)
}
