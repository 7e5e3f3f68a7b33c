import type { AdapterFactory } from '@saathi/api/realtime/sockets'
import { createPool } from '@saathi/db/postgres'
import { createAdapter } from '@socket.io/postgres-adapter'
import type { Logger } from 'pino'

export type Peers = { adapter: AdapterFactory; close: () => Promise<void> }

/** Links this process to the others that use the same PostgreSQL database. */
export function connectPeers(databaseUrl: string, log: Logger): Peers {
  // One connection listens and one sends, which keeps events in order.
  const pool = createPool(databaseUrl, 2)

  // The adapter never gives back a listening connection that has dropped.
  const borrowed = new Set<unknown>()
  pool.on('acquire', (client) => borrowed.add(client))
  pool.on('release', (_error, client) => borrowed.delete(client))
  pool.on('connect', (client) =>
    client.once('end', () => borrowed.has(client) && client.release(true)),
  )

  const errorHandler = (error: Error): void =>
    log.warn({ err: error }, 'an event did not reach the other servers')
  return { adapter: createAdapter(pool, { errorHandler }), close: () => pool.end() }
}
