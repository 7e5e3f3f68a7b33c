import { millisecondsInDay } from 'date-fns/constants'

export const RESTORE_DAYS = 30
export const RESTORE_WINDOW_MS = RESTORE_DAYS * millisecondsInDay

export function erasureTime(deletedAt: Date): Date {
  return new Date(deletedAt.getTime() + RESTORE_WINDOW_MS)
}
