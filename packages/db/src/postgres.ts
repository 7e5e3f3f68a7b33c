import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import pg from 'pg'
import { MIGRATIONS_FOLDER } from './files'
import { type Database, OperatorError } from './types'
import { refuseNewerData } from './version'

const MIGRATION_LOCK = 7_201_801
const POOL_SIZE = 10

export function createPool(url: string, max: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
  })
  // A dropped connection fails the query that uses it. Unheard, it would also end the process.
  const ignore = (): void => {}
  return pool.on('error', ignore).on('connect', (client) => client.on('error', ignore))
}

/** Servers that start together take turns, and the later ones find nothing left to do. */
async function migrateOnce(pool: pg.Pool): Promise<void> {
  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`DATABASE_URL: cannot connect (${error.message || error.code}).`)
  })
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK])
    const db = drizzle(client)
    await refuseNewerData(db)
    await migrate(db, { migrationsFolder: MIGRATIONS_FOLDER })
  } finally {
    client.release(true)
  }
}

export async function openPostgres(url: string): Promise<Database> {
  const pool = createPool(url, POOL_SIZE)
  try {
    await migrateOnce(pool)
  } catch (error) {
    await pool.end()
    throw error
  }
  return { db: drizzle(pool, { casing: 'snake_case' }), close: () => pool.end() }
}
