import type { PageQuery } from '@saathi/core/api/paging'
import type { List } from '@saathi/core/api/schemas'
import { and, asc, desc, type SQL, sql } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'

type Keyset = { time: PgColumn; id: PgColumn; first: 'newest' | 'oldest' }

type Source<Row> = {
  where: (condition?: SQL) => {
    orderBy: (...order: SQL[]) => { limit: (count: number) => PromiseLike<Row[]> }
  }
}

/** One page of a selection, in an order that rows added or removed meanwhile cannot disturb. */
export async function readPage<Row extends { id: string; createdAt: Date }>(
  source: Source<Row>,
  filter: SQL | undefined,
  { time, id, first }: Keyset,
  { cursor, limit }: PageQuery,
): Promise<List<Row>> {
  const [direction, beyond] = first === 'newest' ? [desc, sql`<`] : [asc, sql`>`]
  const [lastTime, lastId] = cursor?.split('_') ?? []
  const afterCursor = cursor
    ? sql`(${time}, ${id}) ${beyond} (${new Date(Number(lastTime)).toISOString()}, ${lastId})`
    : undefined
  const rows = await source
    .where(and(filter, afterCursor))
    .orderBy(direction(time), direction(id))
    .limit(limit + 1)
  const last = rows.length > limit ? rows[limit - 1] : undefined
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? `${last.createdAt.getTime()}_${last.id}` : null,
  }
}
