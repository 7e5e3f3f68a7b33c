import { profiles } from '@saathi/db/schema/profiles'
import { users } from '@saathi/db/schema/users'
import { eq } from 'drizzle-orm'
import { lockAccounts } from './accounts'
import type { Db } from './db'
import { syncFindable } from './findable'

export type UserRow = typeof users.$inferSelect
export type ProfileRow = typeof profiles.$inferSelect

/**
 * The one way to change an account, its user or its profiles: one change at a time, with the
 * search index brought in step in the same transaction.
 */
export function changeUser<Result>(
  db: Db,
  userId: string,
  change: (tx: Db) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    await lockAccounts(tx, [userId])
    const result = await change(tx)
    await syncFindable(tx, userId)
    return result
  })
}

export async function findUser(db: Db, id: string): Promise<UserRow | undefined> {
  return (await db.select().from(users).where(eq(users.id, id)))[0]
}

export async function insertUser(tx: Db, user: typeof users.$inferInsert): Promise<void> {
  await tx.insert(users).values(user)
}

export async function updateUser(tx: Db, id: string, change: Partial<UserRow>): Promise<void> {
  await tx.update(users).set(change).where(eq(users.id, id))
}

export async function insertProfile(tx: Db, profile: typeof profiles.$inferInsert): Promise<void> {
  await tx.insert(profiles).values(profile)
}
