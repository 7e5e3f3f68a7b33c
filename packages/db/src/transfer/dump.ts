import { sql } from 'drizzle-orm'
import { type Db, OperatorError } from '../types'
import { storedVersion } from '../version'
import { END, HEADER, TABLE } from './lines'
import { listTables } from './tables'

/** Small enough for rows that hold photos. */
const ROWS_PER_FETCH = 200

async function* rowsOf(tx: Db, table: string): AsyncGenerator<string> {
  await tx.execute(
    sql`declare dump no scroll cursor for select to_json(t.*)::text as line from ${sql.identifier(table)} t`,
  )
  for (;;) {
    const { rows } = await tx.execute<{ line: string }>(
      sql.raw(`fetch ${ROWS_PER_FETCH} from dump`),
    )
    for (const { line } of rows) yield line
    if (rows.length < ROWS_PER_FETCH) break
  }
  await tx.execute(sql`close dump`)
}

async function* linesOf(tx: Db, version: number): AsyncGenerator<string> {
  yield HEADER + version
  let count = 0
  for (const { name } of await listTables(tx)) {
    yield TABLE + name
    for await (const line of rowsOf(tx, name)) {
      count += 1
      yield line
    }
  }
  yield END + count
}

/** Hands every row, as of one moment, to `consume`. Servers may go on writing meanwhile. */
export function dump(
  db: Db,
  consume: (lines: AsyncIterable<string>) => Promise<void>,
): Promise<void> {
  return db.transaction(
    async (tx) => {
      const version = await storedVersion(tx)
      if (version === 0)
        throw new OperatorError('This database holds no data. Check DATA_DIR or DATABASE_URL.')
      await consume(linesOf(tx, version))
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  )
}
