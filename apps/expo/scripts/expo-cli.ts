import { execFile } from 'node:child_process'
import { join } from 'node:path'
import { promisify } from 'node:util'

export const APP_FOLDER = join(__dirname, '..')

/** Runs an Expo command that asks nothing of Expo's own servers, and gives what it printed. */
export async function runExpo(
  args: string[],
  env: NodeJS.ProcessEnv = {},
  cwd: string = APP_FOLDER,
): Promise<string> {
  const command = [require.resolve('expo/bin/cli'), ...args]
  const { stdout } = await promisify(execFile)(process.execPath, command, {
    cwd,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  })
  return stdout
}
