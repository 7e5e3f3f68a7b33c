import type { Page } from '@playwright/test'
import type { Json } from '../../../apps/server/tests/support/client'

/** Every key of a device's storage, with its value parsed. */
export type SavedDevice = Record<string, Json>

export function readDevice(page: Page): Promise<SavedDevice> {
  return page.evaluate(() =>
    Object.fromEntries(
      Object.keys(localStorage)
        .sort()
        .map((key) => [key, JSON.parse(localStorage[key])]),
    ),
  )
}
