import type { Country } from '@saathi/core/places/countries'
import { type Cell, toCell } from '@saathi/core/places/distance'
import type { Place } from '@saathi/core/places/schemas'
import { readDataFile } from '@saathi/db/files'

export type PlaceRow = Place & {
  country: Country
  stateCode: string
  centre: Cell
  population: number
  aliases: string[]
}

type PlaceColumn =
  'id' | 'country' | 'state' | 'name' | 'name_hi' | 'aliases' | 'lat' | 'lng' | 'population'

function readPlaces(): Map<string, PlaceRow> {
  const states = new Map(
    readDataFile<'country' | 'code' | 'name' | 'name_hi'>('states.tsv').map((state) => [
      `${state.country}-${state.code}`,
      state,
    ]),
  )
  const places = readDataFile<PlaceColumn>('places.tsv').map((row): PlaceRow => {
    const state = states.get(`${row.country}-${row.state}`)
    if (!state) throw new Error(`The place ${row.id} has an unknown state`)
    return {
      id: row.id,
      country: row.country as Country,
      name: row.name,
      nameHi: row.name_hi || null,
      stateCode: state.code,
      state: state.name,
      stateHi: state.name_hi,
      aliases: row.aliases ? row.aliases.split('|') : [],
      centre: toCell({ lat: Number(row.lat), lng: Number(row.lng) }),
      population: Number(row.population),
    }
  })
  return new Map(places.map((place) => [place.id, place]))
}

/** The gazetteer ships with the server and never changes while it runs, so it lives in memory. */
export const PLACES: ReadonlyMap<string, PlaceRow> = readPlaces()
