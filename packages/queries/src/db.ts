import type { Db } from '@saathi/db/types'
import { type Placeholder, type SQL, type SQLWrapper, sql } from 'drizzle-orm'

export type { Db }

/** An id given as a value, or as a column or expression of the surrounding query. */
export type IdSource = string | SQLWrapper

/** Matches a list of any length with one parameter. */
export function isAnyOf(column: SQLWrapper, ids: readonly string[] | Placeholder): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`
}

/** For statements that nearly every call runs: building and planning cost more than running them. */
export function oncePerHandle<Statement>(prepare: (db: Db) => Statement): (db: Db) => Statement {
  const statements = new WeakMap<Db, Statement>()
  return (db) => {
    const statement = statements.get(db) ?? prepare(db)
    statements.set(db, statement)
    return statement
  }
}

/** The row of a statement that always gives exactly one. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('Expected one row')
  return row
}

/** Makes transactions that name the same key take turns, across servers, until they end. */
export async function takeTurn(tx: Db, key: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`)
}

export async function ping(db: Db): Promise<void> {
  await db.execute(sql`select 1`)
}

export async function vacuum(db: Db): Promise<void> {
  await db.execute(sql`vacuum analyze`)
}
