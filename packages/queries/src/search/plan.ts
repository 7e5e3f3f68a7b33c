import type { Country } from '@saathi/core/places/countries'
import type { Cell } from '@saathi/core/places/distance'
import { todayIn } from '@saathi/core/profiles/age'
import type { Disability, Interest } from '@saathi/core/profiles/codes'
import { type Filters, TOP_SEARCH_AGE } from '@saathi/core/search/filters'
import { EVERYONE, FIELDS, type Field, listOf, maskOf, positionsOf, UNLISTED } from './layout'
import type { ListSizes } from './list-sizes'

/** The account that searches, with the interests and disabilities of the profile it acts as. */
export type Searcher = Cell & {
  userId: string
  country: Country
  interests: Interest[]
  disabilities: Disability[]
}

/** The filters as `search_ring` takes them. */
export type Conditions = {
  ownInterests: bigint
  anyInterest: bigint
  anyTrait: bigint
  noTrait: bigint
  bornFrom: number
  bornTo: number
}

export type Plan = Conditions & { lists: number[]; rankingLists: number }

const YEAR = 10_000

/** Reading the searcher's own interests first is a bet. This much of a plain read is staked on it. */
const RANKING_BUDGET = 0.7

function wantedPositions(
  searcher: Searcher,
  filters: Filters,
): Record<keyof typeof FIELDS, number[]> {
  const { lookingFor } = filters
  const disabilities = filters.disabilities.flatMap((code) =>
    code === 'same' ? searcher.disabilities : [code],
  )
  return {
    interests: positionsOf(FIELDS.interests, filters.interests),
    gender: positionsOf(FIELDS.gender, filters.gender),
    role: positionsOf(FIELDS.role, filters.role),
    lookingFor: positionsOf(FIELDS.lookingFor, lookingFor.length ? [...lookingFor, 'both'] : []),
    disabilities: positionsOf(FIELDS.disabilities, [...new Set(disabilities)]),
  }
}

/** A profile has one value of such a field, so wanting some is refusing the rest. */
function refused(field: Field, wanted: number[]): number[] {
  return wanted.length ? positionsOf(field, field.codes).filter((at) => !wanted.includes(at)) : []
}

export function conditionsOf(searcher: Searcher, filters: Filters): Conditions {
  const wanted = wantedPositions(searcher, filters)
  const { minAge = 0, maxAge = TOP_SEARCH_AGE } = filters
  const today = Number(todayIn(searcher.country).replaceAll('-', ''))
  return {
    ownInterests: maskOf(positionsOf(FIELDS.interests, searcher.interests)),
    anyInterest: maskOf(wanted.interests),
    anyTrait: filters.disabilities.length ? maskOf(wanted.disabilities) : -1n,
    noTrait: maskOf([
      ...refused(FIELDS.gender, wanted.gender),
      ...refused(FIELDS.role, wanted.role),
      ...refused(FIELDS.lookingFor, wanted.lookingFor),
    ]),
    bornFrom: maxAge === TOP_SEARCH_AGE ? 0 : today - (maxAge + 1) * YEAR + 1,
    bornTo: today - minAge * YEAR,
  }
}

/** Chooses the lists to read: the searcher's rarest interests, then the fewest rows that hold every match. */
export function planSearch(searcher: Searcher, filters: Filters, sizes: ListSizes): Plan {
  const sizeOf = (position: number): number => sizes.get(listOf(searcher.country, position)) ?? 0
  const total = (positions: number[]): number => positions.reduce((sum, at) => sum + sizeOf(at), 0)

  const wanted = wantedPositions(searcher, filters)
  const isHopeless = filters.disabilities.length > 0 && wanted.disabilities.length === 0
  const cover = Object.values(wanted)
    .filter((positions) => positions.length && !positions.some((at) => UNLISTED.includes(at)))
    .reduce((best, next) => (total(next) < total(best) ? next : best), [EVERYONE])
  const ranking = positionsOf(FIELDS.interests, searcher.interests)
    .sort((a, b) => sizeOf(a) - sizeOf(b))
    .filter((_, at, own) => total(own.slice(0, at + 1)) < total(cover) * RANKING_BUDGET)

  return {
    ...conditionsOf(searcher, filters),
    lists: isHopeless ? [] : [...ranking, ...cover].map((at) => listOf(searcher.country, at)),
    rankingLists: ranking.length,
  }
}
