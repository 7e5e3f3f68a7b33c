import { sql } from 'drizzle-orm'
import { readMigrationFiles } from 'drizzle-orm/migrator'
import { MIGRATIONS_FOLDER } from './files'
import { type Db, OperatorError } from './types'

/** A version of the data is the number of migrations that it has had. */
export function knownVersion(): number {
  return readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER }).length
}

async function storedVersion(db: Db): Promise<number> {
  const journal = await db.execute(
    sql`select 1 where to_regclass('drizzle.__drizzle_migrations') is not null`,
  )
  if (journal.rows.length === 0) return 0
  return (await db.execute(sql`select id from drizzle.__drizzle_migrations`)).rows.length
}

export function refuseNewerVersion(version: number): void {
  if (version <= knownVersion()) return
  throw new OperatorError(
    `This data is at version ${version}, and this release knows up to ${knownVersion()}. Use a newer release.`,
  )
}

export async function refuseNewerData(db: Db): Promise<void> {
  refuseNewerVersion(await storedVersion(db))
}
