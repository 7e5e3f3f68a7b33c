import fc from 'fast-check'
import { expect, test } from 'vitest'
import { distanceKm } from '../src/places/distance'
import { discAround, ringsWithin, STRIP_ROWS, spansBetween } from '../src/search/rings'

const latCell = fc.oneof(fc.integer({ min: -9000, max: 9000 }), fc.constantFrom(-9000, 0, 8990))
const lngCell = fc.oneof(fc.integer({ min: -18000, max: 17999 }), fc.constantFrom(-18000, 17999))

test('500 km cuts the farthest band short, and no radius goes past its own band', () => {
  expect(ringsWithin('500').at(-1)).toEqual({ fromKm: 100, toKm: 500 })
  expect(ringsWithin('any').at(-1)).toEqual({ fromKm: 100, toKm: Number.POSITIVE_INFINITY })
  expect(ringsWithin('25').map(({ toKm }) => toKm)).toEqual([5, 25])
})

test('a disc ends exactly where the haversine does, in every row', () => {
  fc.assert(
    fc.property(latCell, fc.constantFrom(5, 25, 100, 500), (row, km) => {
      const { south, reaches } = discAround(row, km)
      const isInside = (latCell, lngCell) =>
        Math.abs(latCell) <= 9000 &&
        lngCell <= 18000 &&
        distanceKm({ latCell: row, lngCell: 0 }, { latCell, lngCell }) < km
      return (
        reaches.every(
          (reach, at) => isInside(south + at, reach) && !isInside(south + at, reach + 1),
        ) &&
        !isInside(south - 1, 0) &&
        !isInside(south + reaches.length, 0)
      )
    }),
    { seed: 1, numRuns: 400 },
  )
})

test('each cell of a ring lies in exactly one span, also across the antimeridian', () => {
  const offset = fc.integer({ min: -40, max: 40 })
  fc.assert(
    fc.property(fc.record({ latCell, lngCell }), offset, offset, (from, north, east) => {
      const to = {
        latCell: Math.max(-9000, Math.min(9000, from.latCell + north)),
        lngCell: ((from.lngCell + east + 54000) % 36000) - 18000,
      }
      const spans = spansBetween(from, discAround(from.latCell, 5), discAround(from.latCell, 25))
      const holders = spans.filter(
        ({ strip, west, east }) =>
          strip === Math.floor(to.latCell / STRIP_ROWS) && west <= to.lngCell && to.lngCell <= east,
      )
      const km = distanceKm(from, to)
      return km >= 5 && km < 25 ? holders.length === 1 : holders.length <= 1
    }),
    { seed: 2, numRuns: 3000 },
  )
})
