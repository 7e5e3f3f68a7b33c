import { randomUUID } from 'node:crypto'
import type { NewMessage, StoreResult } from '@saathi/queries/message-store'
import { pino } from 'pino'
import { expect, onTestFinished, test, vi } from 'vitest'
import { createCommitter } from '../src/chat/committer'

const log = pino({ level: 'silent' })

function newMessage(): NewMessage {
  const [id, channelId, senderId, clientId] = Array.from({ length: 4 }, () => randomUUID())
  return { id, channelId, senderId, clientId, kind: 'text', text: 'hi' }
}

const storeAll = async (batch: NewMessage[]): Promise<StoreResult[]> =>
  batch.map(({ id }) => ({ outcome: 'stored', id, seq: 1, actingForWardId: null, audience: [] }))

test('messages that arrive together share a commit, up to 500 of them', async () => {
  const store = vi.fn(storeAll)
  const messages = Array.from({ length: 700 }, newMessage)
  const results = await Promise.all(messages.map(createCommitter(store, log)))
  expect(store.mock.calls.map(([batch]) => batch.length)).toEqual([500, 200])
  expect(results).toMatchObject(messages.map(({ id }) => ({ id })))
})

test('a commit that hangs is given up, and the next one goes through', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
  onTestFinished(() => void vi.useRealTimers())
  const store = vi.fn(storeAll).mockReturnValueOnce(new Promise(() => {}))
  const [commit, message] = [createCommitter(store, log), newMessage()]
  const hanging = commit(message)
  await vi.waitFor(() => expect(store).toHaveBeenCalled())
  await vi.advanceTimersByTimeAsync(30_000)
  expect(await hanging).toEqual({ outcome: 'failed' })
  expect(await commit(message)).toMatchObject({ outcome: 'stored' })
})
