import type { Channel } from '@saathi/core/chat/schemas'
import { useBlockedUserIds } from '../blocks/use-hidden-user-ids'

/** A block made on this device closes the chat before the server has heard of it. */
export function useIsClosed(channel: Channel): boolean {
  const blocked = useBlockedUserIds()
  return channel.frozen || (channel.buddy !== null && blocked.has(channel.buddy.userId))
}
