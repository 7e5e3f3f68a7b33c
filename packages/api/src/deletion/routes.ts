import { deleteUserRoute, restoreUserRoute } from '@saathi/core/deletion/routes'
import { erasureTime } from '@saathi/core/deletion/rules'
import { findAccount, updateAccount } from '@saathi/queries/accounts'
import { deleteSessionsOf } from '@saathi/queries/sessions'
import { changeUser } from '@saathi/queries/users'
import type { Context } from '../context'
import { reloadUser } from '../profiles/load-user'
import { announceChange, changeSelf, requireOwnId } from '../profiles/own'
import { Refusal } from '../refusal'

export function registerDeletion(context: Context): void {
  const { serve, db, events } = context

  serve(deleteUserRoute, async ({ params, viewer }) => {
    requireOwnId(params, viewer)
    await changeSelf(db, viewer, async (tx) => {
      await updateAccount(tx, viewer.id, { deletedAt: new Date() })
      await deleteSessionsOf(tx, viewer.id)
    })
    await events.emit('account:closed', { userId: viewer.id, cause: 'deleted' })
    await announceChange(context, viewer.id)
  })

  serve(restoreUserRoute, async ({ caller }) => {
    const { id } = caller.account
    const wasDeleted = await changeUser(db, id, async (tx) => {
      const deletedAt = (await findAccount(tx, id))?.deletedAt
      if (!deletedAt) return false
      if (erasureTime(deletedAt) <= new Date()) throw new Refusal('not_found')
      await updateAccount(tx, id, { deletedAt: null })
      return true
    })
    if (wasDeleted) {
      await events.emit('account:reopened', { userId: id })
      await announceChange(context, id)
    }
    return reloadUser(context, id)
  })
}
