import type { List } from '@saathi/core/api/schemas'
import type { Person } from '@saathi/core/people/schemas'
import type { Db } from '@saathi/queries/db'
import { loadPeople } from '@saathi/queries/people'
import { toPerson } from './present'

/** A page of rows that each name a profile, with that person as the viewer may know them. */
export async function withPeople<Row extends { profileId: string; createdAt: Date }>(
  db: Db,
  viewerId: string,
  { items, nextCursor }: List<Row>,
): Promise<List<Omit<Row, 'createdAt'> & { person: Person; createdAt: string }>> {
  const profileIds = items.map(({ profileId }) => profileId)
  const people = await loadPeople(db, viewerId, profileIds)
  return {
    nextCursor,
    items: items.flatMap((row) => {
      const person = people.get(row.profileId)
      return person
        ? { ...row, person: toPerson(person), createdAt: row.createdAt.toISOString() }
        : []
    }),
  }
}
