import { randomBytes } from 'node:crypto'
import { serverKeys } from '@saathi/db/schema/server-keys'
import { type Db, only } from './db'

export async function findOrCreateKey(db: Db, name: string): Promise<Buffer> {
  const rows = await db
    .insert(serverKeys)
    .values({ name, key: randomBytes(32) })
    .onConflictDoUpdate({ target: serverKeys.name, set: { name } })
    .returning()
  return only(rows).key
}
