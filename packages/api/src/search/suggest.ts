import {
  activeFilters,
  DISTANCES,
  type FilterName,
  type Filters,
  withoutFilters,
} from '@saathi/core/search/filters'
import { radiusKm } from '@saathi/core/search/rings'
import type { Suggestion } from '@saathi/core/search/schemas'
import type { Searcher } from '@saathi/queries/search/conditions'
import type { SearchEngine } from '@saathi/queries/search/engine'

const WHOLE_COUNTRY = { fromKm: 0, toKm: Number.POSITIVE_INFINITY }

/** For a search that found nobody: a wider radius if one is enough, else also the filters to drop. */
export async function suggest(
  engine: SearchEngine,
  searcher: Searcher,
  filters: Filters,
): Promise<Suggestion | null> {
  const hasAnyone = (dropped: FilterName[], ring = WHOLE_COUNTRY): Promise<boolean> =>
    engine.hasMatch(searcher, withoutFilters(filters, dropped), ring)

  const atNearestRadius = async (dropFilters: FilterName[]): Promise<Suggestion> => {
    let fromKm = 0
    for (const distanceKm of DISTANCES.slice(DISTANCES.indexOf(filters.distanceKm), -1)) {
      const toKm = radiusKm(distanceKm)
      if (await hasAnyone(dropFilters, { fromKm, toKm })) return { distanceKm, dropFilters }
      fromKm = toKm
    }
    return { distanceKm: 'any', dropFilters }
  }

  if (filters.distanceKm !== 'any' && (await hasAnyone([]))) return atNearestRadius([])

  const active = activeFilters(filters)
  for (const name of active) if (await hasAnyone([name])) return atNearestRadius([name])
  if (active.length < 2 || !(await hasAnyone(active))) return null

  // No one filter is to blame. Take back each that still leaves someone, the most telling first.
  let dropped = active
  for (const name of active.toReversed()) {
    const fewer = dropped.filter((other) => other !== name)
    if (fewer.length > 1 && (await hasAnyone(fewer))) dropped = fewer
  }
  return atNearestRadius(dropped)
}
