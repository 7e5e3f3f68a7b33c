import {
  declineInvitationRoute,
  inviteRoute,
  joinGroupRoute,
  listInvitationsRoute,
  listInviteesRoute,
} from '@saathi/core/groups/routes'
import { MAX_GROUP_MEMBERS } from '@saathi/core/groups/schemas'
import { holds } from '@saathi/queries/access'
import { lockAccounts } from '@saathi/queries/accounts'
import {
  areBuddiesInSight,
  deleteInvitation,
  listInvitableIds,
  listInvitations,
  listInvitedIds,
  saveInvitation,
} from '@saathi/queries/group-invitations'
import { addMember, findGroup, listMemberIds, lockGroup } from '@saathi/queries/groups'
import type { Context } from '../context'
import { Refusal } from '../refusal'
import { requireMembership } from './membership'
import { presentGroup, presentPeople } from './present'

export function registerInvitations({ serve, db, hub }: Context): void {
  serve(listInvitationsRoute, async ({ viewer }) => {
    const invitations = await listInvitations(db, viewer.id)
    const inviterIds = invitations.map(({ inviterId }) => inviterId)
    const inviters = await presentPeople(db, viewer.id, inviterIds)
    const items = invitations.flatMap((group, index) => {
      const inviter = inviters[index]
      return inviter ? { ...group, groupId: group.id, inviter } : []
    })
    return { items, nextCursor: null }
  })

  serve(listInviteesRoute, async ({ params, viewer }) => {
    const { group } = await requireMembership(db, viewer.id, await findGroup(db, params.id))
    const invitedIds = new Set(await listInvitedIds(db, group))
    const buddies = await presentPeople(db, viewer.id, await listInvitableIds(db, viewer.id, group))
    const items = buddies.map((buddy) => ({ ...buddy, invited: invitedIds.has(buddy.id) }))
    return { items, nextCursor: null }
  })

  serve(inviteRoute, async ({ params: { id }, body: { userId }, viewer }) => {
    await db.transaction(async (tx) => {
      await lockAccounts(tx, [viewer.id, userId])
      const { memberIds } = await requireMembership(tx, viewer.id, await lockGroup(tx, id))
      if (memberIds.includes(userId)) return
      if (!(await holds(tx, areBuddiesInSight(viewer.id, userId)))) throw new Refusal('not_found')
      if (memberIds.length >= MAX_GROUP_MEMBERS) throw new Refusal('group_full')
      await saveInvitation(tx, { groupId: id, inviteeId: userId, inviterId: viewer.id })
    })
    hub.changed([viewer.id, userId], 'groups')
  })

  serve(declineInvitationRoute, async ({ params, viewer }) => {
    await deleteInvitation(db, params.id, viewer.id)
    hub.changed([viewer.id], 'groups')
  })

  serve(joinGroupRoute, async ({ params: { id }, viewer }) => {
    const membership = await db.transaction(async (tx) => {
      await lockAccounts(tx, [viewer.id])
      const group = await lockGroup(tx, id)
      if (!group) throw new Refusal('not_found')
      const memberIds = await listMemberIds(tx, group)
      if (memberIds.includes(viewer.id)) return { group, memberIds }
      if (!(await listInvitedIds(tx, group)).includes(viewer.id)) throw new Refusal('not_found')
      if (memberIds.length >= MAX_GROUP_MEMBERS) throw new Refusal('group_full')
      await deleteInvitation(tx, id, viewer.id)
      await addMember(tx, group, viewer.id)
      return { group, memberIds: [...memberIds, viewer.id] }
    })
    hub.changed(membership.memberIds, 'groups', 'channels')
    return presentGroup(db, viewer.id, membership)
  })
}
