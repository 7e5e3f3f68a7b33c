import type { Filters } from '@saathi/core/search/filters'
import {
  type Disc,
  discAround,
  type Ring,
  ringsWithin,
  spansBetween,
} from '@saathi/core/search/rings'
import { sql } from 'drizzle-orm'
import { hiddenFromSearch } from '../access'
import type { Db } from '../db'
import { offsetOf } from './layout'
import { type ListSizes, readListSizes } from './list-sizes'
import { type Plan, planSearch, type Searcher } from './plan'

/** A profile with its place in the order. The rank holds its activity, so it is never shown. */
export type Hit = { band: number; rank: number; id: string }

export type SearchEngine = {
  /** Up to `count` matches in order, from the start or after an earlier hit. */
  find: (searcher: Searcher, filters: Filters, count: number, after?: Hit) => Promise<Hit[]>
  /** Whether anyone in that ring matches, whatever distance the filters name. */
  hasMatch: (searcher: Searcher, filters: Filters, ring: Ring) => Promise<boolean>
  /** Learns which lists are short now. */
  refresh: () => Promise<void>
}

const START = { rank: 0, id: '00000000-0000-0000-0000-000000000000' }

const arrayOf = (numbers: number[]): string => `{${numbers.join()}}`

/** An array whose subscripts are the rows of the lattice. */
function reachesOf({ south, reaches }: Disc): string | null {
  return reaches.length ? `[${south}:${south + reaches.length - 1}]=${arrayOf(reaches)}` : null
}

function shapeOf(searcher: Searcher, { fromKm, toKm }: Ring): Record<string, string | null> {
  const inner = discAround(searcher.latCell, fromKm)
  const outer = Number.isFinite(toKm) ? discAround(searcher.latCell, toKm) : null
  const spans = outer && spansBetween(searcher, inner, outer)
  return {
    innerReach: reachesOf(inner),
    outerReach: outer && reachesOf(outer),
    spanStarts: spans && arrayOf(spans.map(({ strip, west }) => offsetOf(strip, west))),
    spanEnds: spans && arrayOf(spans.map(({ strip, east }) => offsetOf(strip, east))),
  }
}

export function createSearchEngine(db: Db): SearchEngine {
  const $ = sql.placeholder
  const statement = db
    .select({ rank: sql<number>`rank`, id: sql<string>`id` })
    .from(sql`search_ring(
      ${$('lists')}, ${$('rankingLists')}, ${$('ownInterests')},
      ${$('anyInterest')}, ${$('anyTrait')}, ${$('noTrait')}, ${$('bornFrom')}, ${$('bornTo')},
      ${$('spanStarts')}, ${$('spanEnds')}, ${$('lngCell')}, ${$('innerReach')}, ${$('outerReach')},
      array${hiddenFromSearch($('userId'))}, ${$('afterRank')}, ${$('afterId')}, ${$('count')})`)
    .prepare('search_ring')
  let sizes: ListSizes | undefined

  const refresh = async (): Promise<void> => {
    sizes = await readListSizes(db)
  }

  const plan = async (searcher: Searcher, filters: Filters): Promise<Plan> => {
    sizes ??= await readListSizes(db)
    return planSearch(searcher, filters, sizes)
  }

  const readRing = (
    searcher: Searcher,
    chosen: Plan,
    ring: Ring,
    count: number,
    after = START,
  ): Promise<Omit<Hit, 'band'>[]> =>
    statement.execute({
      ...chosen,
      ...shapeOf(searcher, ring),
      userId: searcher.userId,
      lngCell: searcher.lngCell,
      afterRank: after.rank,
      afterId: after.id,
      count,
    })

  return {
    refresh,
    find: async (searcher, filters, count, after) => {
      const chosen = await plan(searcher, filters)
      const hits: Hit[] = []
      for (const [band, ring] of ringsWithin(filters.distanceKm).entries()) {
        if (after && band < after.band) continue
        const from = band === after?.band ? after : undefined
        const rows = await readRing(searcher, chosen, ring, count - hits.length, from)
        hits.push(...rows.map((row) => ({ band, ...row })))
        if (hits.length === count) break
      }
      return hits
    },
    hasMatch: async (searcher, filters, ring) => {
      const chosen = await plan({ ...searcher, interests: [] }, filters)
      return (await readRing(searcher, chosen, ring, 1)).length > 0
    },
  }
}
