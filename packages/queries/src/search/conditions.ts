import type { Country } from '@saathi/core/places/countries'
import type { Cell } from '@saathi/core/places/distance'
import { todayIn } from '@saathi/core/profiles/age'
import type { Disability, Interest } from '@saathi/core/profiles/codes'
import { type Filters, TOP_SEARCH_AGE } from '@saathi/core/search/filters'
import { FIELDS, type Field, maskOf, positionsOf } from './layout'

/** The account that searches, with the interests and disabilities of the profile it acts as. */
export type Searcher = Cell & {
  userId: string
  country: Country
  interests: Interest[]
  disabilities: Disability[]
}

/** For each filter in use, the positions of which a match has at least one. */
type Wanted = Partial<Record<keyof typeof FIELDS, number[]>>

export function wantedBy(searcher: Searcher, filters: Filters): Wanted {
  const { interests, gender, role, lookingFor } = filters
  const disabilities = filters.disabilities.flatMap((code) =>
    code === 'same' ? searcher.disabilities : [code],
  )
  const wanted: Wanted = {}
  if (interests.length) wanted.interests = positionsOf(FIELDS.interests, interests)
  if (gender.length) wanted.gender = positionsOf(FIELDS.gender, gender)
  if (role.length) wanted.role = positionsOf(FIELDS.role, role)
  if (lookingFor.length) wanted.lookingFor = positionsOf(FIELDS.lookingFor, [...lookingFor, 'both'])
  if (filters.disabilities.length) {
    wanted.disabilities = positionsOf(FIELDS.disabilities, disabilities)
  }
  return wanted
}

/** The filters as `search_rings` takes them. */
type Conditions = {
  ownInterests: bigint
  anyInterest: bigint
  anyTrait: bigint
  noTrait: bigint
  bornFrom: number
  bornTo: number
}

const YEAR = 10_000

/** A profile has one value of such a field, so wanting some is refusing the rest. */
function refused(field: Field, wanted: number[] | undefined): number[] {
  return wanted ? positionsOf(field, field.codes).filter((at) => !wanted.includes(at)) : []
}

export function conditionsOf(searcher: Searcher, filters: Filters): Conditions {
  const wanted = wantedBy(searcher, filters)
  const { minAge = 0, maxAge = TOP_SEARCH_AGE } = filters
  const today = Number(todayIn(searcher.country).replaceAll('-', ''))
  return {
    ownInterests: maskOf(positionsOf(FIELDS.interests, searcher.interests)),
    anyInterest: maskOf(wanted.interests ?? []),
    anyTrait: wanted.disabilities ? maskOf(wanted.disabilities) : -1n,
    noTrait: maskOf([
      ...refused(FIELDS.gender, wanted.gender),
      ...refused(FIELDS.role, wanted.role),
      ...refused(FIELDS.lookingFor, wanted.lookingFor),
    ]),
    bornFrom: maxAge === TOP_SEARCH_AGE ? 0 : today - (maxAge + 1) * YEAR + 1,
    bornTo: today - minAge * YEAR,
  }
}
