import type { Country } from '@saathi/core/places/countries'
import { toPosition } from '@saathi/core/places/distance'
import { findPlacesRoute } from '@saathi/core/places/routes'
import type { Context } from '../context'
import { findPlaces } from './find'
import { createGazetteer, type Gazetteer } from './gazetteer'
import { landmarkOf } from './landmark'

export function registerPlaces({ serve }: Context): void {
  const gazetteers: Record<Country, Gazetteer> = {
    IN: createGazetteer('IN'),
    US: createGazetteer('US'),
  }

  serve(findPlacesRoute, async ({ query }) => {
    const gazetteer = gazetteers[query.country]
    const items = findPlaces(gazetteer, query.q).map((place) => ({
      ...place,
      centre: toPosition(place.centre),
      near: landmarkOf(gazetteer, place) ?? null,
    }))
    return { items, nextCursor: null }
  })
}
