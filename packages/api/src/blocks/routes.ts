import { blockRoute, listBlocksRoute, unblockRoute } from '@saathi/core/blocks/routes'
import { lockAccounts } from '@saathi/queries/accounts'
import { deleteBlock, insertBlock, listBlocks } from '@saathi/queries/blocks'
import { endConnectionsBetween } from '@saathi/queries/connections'
import { isContact } from '@saathi/queries/contacts'
import { voidInvitationsBetween } from '@saathi/queries/group-invitations'
import { findPerson, loadPeople } from '@saathi/queries/people'
import { announceClosedChats, VISIBILITY_TOPICS } from '../connections/announce'
import type { Context } from '../context'
import { toPerson } from '../people/present'
import { loadTarget } from './target'

export function registerBlocks(context: Context): void {
  const { serve, db, hub } = context

  // The other side hears what a suspension would tell them, which for a stranger is nothing.
  const tellBoth = async (blockerId: string, blockedId: string): Promise<void> => {
    hub.changed([blockerId], 'blocks', ...VISIBILITY_TOPICS)
    if (await isContact(db, blockerId, blockedId)) hub.changed([blockedId], ...VISIBILITY_TOPICS)
  }

  serve(blockRoute, async ({ viewer: { id: blockerId }, body }) => {
    const { user, profile } = await loadTarget(db, blockerId, 'blockedId', body.blockedId)
    const blockedId = user.id
    const ended = await db.transaction(async (tx) => {
      await lockAccounts(tx, [blockerId, blockedId])
      if (!(await insertBlock(tx, { blockerId, blockedId, profileId: profile.id }))) return null
      await voidInvitationsBetween(tx, blockerId, blockedId)
      return endConnectionsBetween(tx, blockerId, blockedId)
    })
    if (!ended) return
    await announceClosedChats(context, ended)
    await tellBoth(blockerId, blockedId)
  })

  serve(listBlocksRoute, async ({ viewer, query }) => {
    const { items, nextCursor } = await listBlocks(db, viewer.id, query)
    const profileIds = items.map(({ profileId }) => profileId)
    const people = await loadPeople(db, viewer.id, profileIds)
    return {
      nextCursor,
      items: items.flatMap(({ id, profileId, createdAt }) => {
        const person = people.get(profileId)
        if (!person) return []
        return { blockedId: id, person: toPerson(person), createdAt: createdAt.toISOString() }
      }),
    }
  })

  serve(unblockRoute, async ({ viewer, params }) => {
    const blockedId = (await findPerson(db, viewer.id, params.blockedId))?.user.id
    if (blockedId && (await deleteBlock(db, viewer.id, blockedId))) {
      await tellBoth(viewer.id, blockedId)
    }
  })
}
