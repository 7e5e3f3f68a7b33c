import { profiles } from '@saathi/db/schema/profiles'
import { and, eq, ne } from 'drizzle-orm'
import type { Db } from './db'
import type { ProfileRow } from './users'

/** Oldest first, removed ones too: a repeated write has to recognise them. */
export function listEveryWard(db: Db, caregiverId: string): Promise<ProfileRow[]> {
  return db
    .select()
    .from(profiles)
    .where(and(eq(profiles.userId, caregiverId), ne(profiles.id, caregiverId)))
    .orderBy(profiles.createdAt, profiles.id)
}

export async function listWards(db: Db, caregiverId: string): Promise<ProfileRow[]> {
  return (await listEveryWard(db, caregiverId)).filter((ward) => !ward.removedAt)
}
