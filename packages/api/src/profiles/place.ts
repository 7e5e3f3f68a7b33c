import type { Country } from '@saathi/core/places/countries'
import type { Position } from '@saathi/core/places/distance'
import {
  PLACE_CHANGES_PER_DAY,
  placeChangeWait,
  type SettledPosition,
  settlePosition,
} from '@saathi/core/profiles/position'
import type { UserChange } from '@saathi/core/profiles/schemas'
import { PLACES } from '@saathi/queries/places'
import type { UserRow } from '@saathi/queries/users'
import { Refusal, rateLimited } from '../refusal'

type Whereabouts = SettledPosition & { country: Country; placeId: string }

export function locate(country: Country, placeId: string, geo?: Position | null): Whereabouts {
  const place = PLACES.get(placeId)
  if (place?.country !== country) throw new Refusal('invalid', { placeId: 'unknown_value' })
  return { country, placeId, ...settlePosition(place.centre, geo) }
}

/** What an edit does to a user's place. Only one that ends somewhere else counts as a change. */
export function relocate(user: UserRow, change: UserChange): Partial<UserRow> {
  const { country = user.country, placeId = user.placeId, geo } = change
  if (country !== user.country && !change.placeId) {
    throw new Refusal('invalid', { placeId: 'required' })
  }
  const isSameCity = country === user.country && placeId === user.placeId
  if (isSameCity && geo === undefined) return {}

  const next = locate(country, placeId, geo)
  if (isSameCity && next.latCell === user.latCell && next.lngCell === user.lngCell) return next

  const now = Date.now()
  const wait = placeChangeWait(user.placeChanges, now)
  if (wait > 0) throw rateLimited(wait, { placeId: 'place_limit' })
  return { ...next, placeChanges: [...user.placeChanges, now].slice(-PLACE_CHANGES_PER_DAY) }
}
