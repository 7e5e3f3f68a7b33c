import { distanceKm } from '@saathi/core/places/distance'
import { ageOn, todayIn } from '@saathi/core/profiles/age'
import type { Filters } from '@saathi/core/search/filters'
import type { Resident } from './crowd'

const anyOf = (wanted: string[], held: string[]) =>
  wanted.length === 0 || held.some((code) => wanted.includes(code))

function matches(person: Resident, searcher: Resident, filters: Filters, today: string) {
  const role = person.id === person.userId ? person.role : 'member'
  const age = Math.min(99, ageOn(person.birthDate, today))
  const shown = person.hideDisabilities || role !== 'member' ? [] : person.disabilities
  const isSame = shown.some((code) => searcher.disabilities.includes(code))
  const seeks = person.lookingFor === 'both' ? ['friends', 'love', 'both'] : [person.lookingFor]
  return (
    age >= (filters.minAge ?? 0) &&
    age <= (filters.maxAge ?? 99) &&
    anyOf(filters.gender, [person.gender]) &&
    anyOf(filters.role, [role]) &&
    anyOf(filters.lookingFor, seeks) &&
    anyOf(filters.interests, person.interests) &&
    anyOf(filters.disabilities, isSame ? [...shown, 'same'] : shown)
  )
}

/** The rules of search, person by person, with no index, mask or ring. Gives the ids in order. */
export function bruteForce(
  crowd: Resident[],
  hiddenUserIds: string[],
  searcher: Resident,
  filters: Filters,
) {
  const today = todayIn(searcher.country)
  const hidden = new Set([searcher.userId, ...hiddenUserIds])
  return crowd
    .filter((person) => person.country === searcher.country && !hidden.has(person.userId))
    .filter((person) => person.status === 'active' && !person.paused)
    .filter((person) => matches(person, searcher, filters, today))
    .map(({ id, activeOn, interests, latCell, lngCell }) => {
      const km = distanceKm(searcher, { latCell, lngCell })
      const band = [5, 25, 100].filter((limit) => km >= limit).length
      const shared = interests.filter((code) => searcher.interests.includes(code)).length
      return { id, day: Date.parse(activeOn), km, band, shared }
    })
    .filter(({ km }) => filters.distanceKm === 'any' || km < Number(filters.distanceKm))
    .sort(
      (a, b) => a.band - b.band || b.shared - a.shared || b.day - a.day || (a.id < b.id ? -1 : 1),
    )
    .map(({ id }) => id)
}
