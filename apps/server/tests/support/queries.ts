import type { Db } from '@saathi/db/types'
import { vi } from 'vitest'

/** How many statements the server runs while it does this. */
export async function countQueries(db: Db, work: () => Promise<unknown>): Promise<number> {
  const queries = vi.spyOn(db._.session.logger, 'logQuery')
  try {
    await work()
    return queries.mock.calls.length
  } finally {
    queries.mockRestore()
  }
}
