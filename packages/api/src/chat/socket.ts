import { listAudience, listMembersOf, moveReadMark } from '@saathi/queries/chats'
import type { Context } from '../context'
import { limitPerUser } from '../realtime/limit'
import { registerSending } from './send'

const SIGNAL_LIMIT = { reads: 300, typing: 20, seconds: 10 }

export function registerChatEvents(context: Context): void {
  const { db, hub, on, events } = context
  const spendRead = limitPerUser(SIGNAL_LIMIT.reads, SIGNAL_LIMIT.seconds)
  const spendTyping = limitPerUser(SIGNAL_LIMIT.typing, SIGNAL_LIMIT.seconds)
  registerSending(context)

  on('channel:read', async ({ channelId, seq }, { data: { userId } }) => {
    await spendRead(userId)
    const moved = await moveReadMark(db, userId, channelId, seq)
    if (moved) hub.send(moved.audience, 'channel:read', { channelId, seq: moved.seq, userId })
  })

  on('channel:typing', async ({ channelId }, { data: { userId } }) => {
    await spendTyping(userId)
    const others = (await listAudience(db, userId, channelId)).filter((id) => id !== userId)
    hub.send(others, 'channel:typing', { channelId, userId })
  })

  events.on('channels:closed', async ({ channelIds }) => {
    for (const { channelId, userId } of await listMembersOf(db, channelIds)) {
      hub.send([userId], 'channel:frozen', { channelId })
    }
  })
}
