export const RESTORE_DAYS = 30
export const RESTORE_WINDOW_MS = RESTORE_DAYS * 24 * 60 * 60 * 1000

export function erasureTime(deletedAt: Date): Date {
  return new Date(deletedAt.getTime() + RESTORE_WINDOW_MS)
}
