import { millisecondsInDay } from 'date-fns/constants'
import { type Cell, distanceKm, type Position, toCell } from '../places/distance'

export const MAX_KM_FROM_CITY = 200
export const PLACE_CHANGES_PER_DAY = 5

/** `too_far`: the device was far from the chosen city, so its centre is used and the app says so. */
export const POSITION_SOURCES = ['device', 'city', 'too_far'] as const
export type PositionSource = (typeof POSITION_SOURCES)[number]

export type SettledPosition = Cell & { positionSource: PositionSource }

export function settlePosition(centre: Cell, device?: Position | null): SettledPosition {
  if (!device) return { ...centre, positionSource: 'city' }
  const cell = toCell(device)
  return distanceKm(cell, centre) > MAX_KM_FROM_CITY
    ? { ...centre, positionSource: 'too_far' }
    : { ...cell, positionSource: 'device' }
}

/** Milliseconds until the place may change again. Any 24 hours count as a day. */
export function placeChangeWait(earlierChanges: readonly number[], now: number): number {
  const oldestCounted = earlierChanges.at(-PLACE_CHANGES_PER_DAY)
  return oldestCounted === undefined ? 0 : Math.max(0, oldestCounted + millisecondsInDay - now)
}
