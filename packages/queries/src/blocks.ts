import type { PageQuery } from '@saathi/core/api/paging'
import type { List } from '@saathi/core/api/schemas'
import { blocks } from '@saathi/db/schema/blocks'
import { profiles } from '@saathi/db/schema/profiles'
import { and, eq, isNotNull, sql } from 'drizzle-orm'
import type { Db } from './db'
import { readPage } from './paging'

type BlockedRow = { id: string; profileId: string; createdAt: Date }

/** False when the block was already there. */
export async function insertBlock(tx: Db, block: typeof blocks.$inferInsert): Promise<boolean> {
  const blockerNames = sql`(
    select jsonb_object_agg(id, display_name) from profiles where user_id = ${block.blockerId})`
  const added = await tx
    .insert(blocks)
    .values({ ...block, blockerNames })
    .onConflictDoNothing()
    .returning()
  return added.length > 0
}

/** False when there was no such block. */
export async function deleteBlock(db: Db, blockerId: string, blockedId: string): Promise<boolean> {
  const filter = and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId))
  return (await db.delete(blocks).where(filter).returning()).length > 0
}

/** A photo's address is all it takes to fetch it, so the one a blocked person holds has to end. */
export async function movePhotos(tx: Db, userId: string): Promise<boolean> {
  const moved = await tx
    .update(profiles)
    .set({ photoId: sql`gen_random_uuid()` })
    .where(and(eq(profiles.userId, userId), isNotNull(profiles.photoId)))
    .returning({ id: profiles.id })
  return moved.length > 0
}

export function listBlocks(db: Db, blockerId: string, query: PageQuery): Promise<List<BlockedRow>> {
  const { blockedId, profileId, createdAt } = blocks
  // A removed ward has no name left, so the caregiver's stands in.
  const knownAs = sql<string>`coalesce(
    (select p.id from profiles p where p.id = ${profileId} and p.removed_at is null), ${blockedId})`
  return readPage(
    db.select({ id: blockedId, profileId: knownAs, createdAt }).from(blocks),
    eq(blocks.blockerId, blockerId),
    { time: createdAt, id: blockedId, first: 'newest' },
    query,
  )
}
