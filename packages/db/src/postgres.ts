import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import pg from 'pg'
import { type Database, OperatorError } from './types'

const MIGRATION_LOCK = 7_201_801
const POOL_SIZE = 10

export function createPool(url: string, max: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // Compiling a query can take half a second, and ours run in milliseconds.
    onConnect: (client) => client.query('set jit = off'),
  })
  // A dropped connection fails the query that uses it. Unheard, it would also end the process.
  const ignore = (): void => {}
  return pool.on('error', ignore).on('connect', (client) => client.on('error', ignore))
}

/** Servers that start together take turns, and the later ones find nothing left to do. */
async function migrateOnce(pool: pg.Pool, migrationsFolder: string): Promise<void> {
  const client = await pool.connect()
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK])
    await migrate(drizzle(client), { migrationsFolder })
  } finally {
    client.release(true)
  }
}

export async function connectPostgres(url: string): Promise<Database> {
  const pool = createPool(url, POOL_SIZE)
  await pool.query('select 1').catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`DATABASE_URL: cannot connect (${error.message || error.code}).`)
  })
  return {
    db: drizzle(pool, { casing: 'snake_case' }),
    migrate: (migrationsFolder) => migrateOnce(pool, migrationsFolder),
    close: () => pool.end(),
  }
}
