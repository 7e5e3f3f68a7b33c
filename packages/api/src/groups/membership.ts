import type { Db } from '@saathi/queries/db'
import { type GroupRow, listMemberIds } from '@saathi/queries/groups'
import { Refusal } from '../refusal'

type Membership = { group: GroupRow; memberIds: string[] }

/** To anyone who is not in it, a group does not exist. */
export async function requireMembership(
  db: Db,
  userId: string,
  group: GroupRow | undefined,
): Promise<Membership> {
  const memberIds = group ? await listMemberIds(db, group) : []
  if (!group || !memberIds.includes(userId)) throw new Refusal('not_found')
  return { group, memberIds }
}
