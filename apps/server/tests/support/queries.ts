import type { Db } from '@saathi/db/types'
import { vi } from 'vitest'

/** How many statements the server runs, outside transactions, while it does this. */
export async function countQueries(db: Db, work: () => Promise<unknown>): Promise<number> {
  const queries = vi.spyOn(db._.session, 'prepareQuery')
  try {
    await work()
    return queries.mock.calls.length
  } finally {
    queries.mockRestore()
  }
}
