import { sql } from 'drizzle-orm'
import type { Db } from './db'

/** Brings the search index in step with an account and its wards. */
export async function syncFindable(tx: Db, userId: string): Promise<void> {
  await tx.execute(sql`delete from findable where user_id = ${userId}`)
  await tx.execute(sql`
    insert into findable (id, user_id, country, lat_cell, lng_cell)
    select p.id, u.id, u.country, u.lat_cell, u.lng_cell
    from profiles p join users u on u.id = p.user_id join accounts a on a.id = u.id
    where u.id = ${userId} and a.status = 'active' and not u.paused and p.removed_at is null`)
}
