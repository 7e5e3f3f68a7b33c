import { listContactIds } from '@saathi/queries/contacts'
import type { Db } from '@saathi/queries/db'
import { findPerson, type PersonRow } from '@saathi/queries/people'
import { changeUser, keepViewersOf } from '@saathi/queries/users'
import type { Viewer } from '../auth/authenticate'
import type { Services } from '../context'
import { Refusal } from '../refusal'

export function requireOwnId({ id }: { id: string }, viewer: Viewer): void {
  if (id !== 'me' && id !== viewer.id) throw new Refusal('forbidden')
}

/** `changeUser` with the rows as they are under the lock, which may be newer than the viewer. */
export function changeSelf<Result>(
  db: Db,
  viewer: Viewer,
  change: (tx: Db, self: PersonRow) => Promise<Result>,
): Promise<Result> {
  return changeUser(db, viewer.id, async (tx) => {
    const self = await findPerson(tx, viewer.id, viewer.id)
    if (!self || self.isDeleted) throw new Refusal('forbidden')
    return change(tx, self)
  })
}

/** Has every device that shows this account's profiles load them again. */
export async function announceChange({ db, hub }: Services, userId: string): Promise<void> {
  const shown = ['profiles', 'connections', 'channels', 'groups'] as const
  hub.changed([userId], 'me', 'wards', 'search', ...shown)
  // Someone who is blocked hears nothing, as from a suspended account.
  hub.changed(await keepViewersOf(db, userId, await listContactIds(db, userId)), ...shown)
}
