import type { ServerEvents } from '@saathi/core/realtime/events'
import { socket } from '../../utils/socket'
import { queryClient } from '../query/client'

async function reload(isOutOfDate: (topic: unknown) => boolean): Promise<void> {
  const filters = {
    predicate: ({ queryKey }: { queryKey: readonly unknown[] }) => isOutOfDate(queryKey[0]),
  }
  // A first load that is still on its way may predate the change, and would not be started again.
  await queryClient.cancelQueries({ ...filters, type: 'active' })
  await queryClient.invalidateQueries(filters)
}

function onChanged({ topics }: ServerEvents['changed']): void {
  void reload((topic) => topics.some((changed) => changed === topic))
}

/** Changes were missed while the socket was down. Search results can wait until they are stale. */
function onConnected(): void {
  void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'search' })
}

/** Reloads the cached data that the server says is out of date. */
export function followChanges(): () => void {
  socket.on('changed', onChanged).on('connect', onConnected)
  return () => {
    socket.off('changed', onChanged).off('connect', onConnected)
  }
}
