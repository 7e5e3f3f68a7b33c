import { sql } from 'drizzle-orm'
import type { Db } from '../db'

/** Each list's share of the index's rows. It steers how a search reads, never what it finds. */
export type ListSizes = ReadonlyMap<number, number>

/** From the planner's statistics, which ANALYZE keeps, so that nothing has to be counted. */
export async function readListSizes(db: Db): Promise<ListSizes> {
  const { rows } = await db.execute<{ list: number; share: number }>(sql`
    select list, share
    from pg_stats, unnest(most_common_vals::text::integer[], most_common_freqs) sizes (list, share)
    where schemaname = current_schema() and tablename = 'findable' and attname = 'list'`)
  return new Map(rows.map(({ list, share }) => [list, share]))
}
