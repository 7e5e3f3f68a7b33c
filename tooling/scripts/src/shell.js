import { spawnSync } from 'node:child_process'
/** Runs a command line in view of the user, and tells whether it worked. */
export function run(line, env = {}) {
  return (
    spawnSync(line, { shell: true, stdio: 'inherit', env: { ...process.env, ...env } }).status === 0
  )
}
