import { execFile } from 'node:child_process'
import { resolve } from 'node:path'
import { promisify } from 'node:util'
import { expect, it, onTestFinished } from 'vitest'
import { version } from '../../../../package.json'
import { scratchFolder } from '../support/command'
import { doMainJob } from '../support/main-job'
import { join } from '../support/people'
import { HEIC, putPhoto } from '../support/pictures'
import { spawnServer } from '../support/process'

const run = promisify(execFile)

it('runs the main job when packed and installed outside the checkout', {
  timeout: 600_000,
}, async () => {
  const folder = scratchFolder()
  await run('npm', ['pack', '--pack-destination', folder])
  await run('npm', [
    'install',
    '--prefix',
    folder,
    '--prefer-offline',
    resolve(folder, `saathi-${version}.tgz`),
  ])
  const saathi = resolve(folder, 'node_modules/.bin/saathi')
  expect((await run(saathi, ['--version'], { cwd: folder })).stdout).toBe(`${version}\n`)

  const server = await spawnServer({ WEB_DIR: '' }, [saathi])
  onTestFinished(server.close)
  await doMainJob(server)
  // The photo decoders are installed beside the bundle, not in it.
  expect((await putPhoto(await join(server), HEIC)).status).toBe(200)
})
