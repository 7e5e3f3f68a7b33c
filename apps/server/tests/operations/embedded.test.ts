import { fsyncSync } from 'node:fs'
import { openDatabase } from '@saathi/db/open'
import { sql } from 'drizzle-orm'
import { expect, it, onTestFinished, vi } from 'vitest'
import { saathi, scratchFolder } from '../support/command'
import { createEmbeddedDatabase } from '../support/database'
import { join } from '../support/people'
import { spawnServer } from '../support/process'
import { startTestServer } from '../support/server'

vi.mock('node:fs', async (original) => {
  const fs = await original()
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) }
})

async function embedded() {
  const { env, remove } = await createEmbeddedDatabase()
  onTestFinished(remove)
  return env
}

it('syncs every commit to disk', async () => {
  const { db, close } = await openDatabase({ dataDir: (await embedded()).DATA_DIR })
  fsyncSync.mockClear()
  for (let at = 0; at < 20; at++)
    await db.execute(sql`insert into accounts (created_at) values (now())`)
  expect(fsyncSync.mock.calls.length).toBeGreaterThanOrEqual(20)
  await close()
})

it('creates its folder, keeps a second process out, and lets go when it is killed', async () => {
  const env = { DATA_DIR: `${scratchFolder()}/not yet/made` }
  const server = await spawnServer(env)
  onTestFinished(server.close)
  const person = await join(server)
  expect(await saathi([], env)).toMatchObject({
    status: 1,
    output: expect.stringContaining('in use by another process'),
  })
  await server.stop('SIGKILL')
  await server.start()
  expect((await person.get('/users/me')).body.id).toBe(person.id)
})

it('vacuums on a schedule', async () => {
  const server = await startTestServer(await embedded())
  onTestFinished(server.close)
  await server.join()
  await server.context.scheduler.runAll()
  const { rows } = await server.db.execute(
    sql`select reltuples, relallvisible from pg_class where relname = 'profiles'`,
  )
  expect(rows).toEqual([{ reltuples: 1, relallvisible: 1 }])
})

it('refuses data from a newer release', async () => {
  const env = await embedded()
  const { db, close } = await openDatabase({ dataDir: env.DATA_DIR })
  await db.execute(
    sql`insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', 9999999999999)`,
  )
  await close()
  expect(await saathi([], env)).toMatchObject({
    status: 1,
    output: expect.stringContaining('Use a newer release'),
  })
})
