import { setImmediate as nextTurn } from 'node:timers/promises'
import type { MessageStore, NewMessage, StoreResult } from '@saathi/queries/message-store'
import pTimeout from 'p-timeout'
import type { Logger } from 'pino'
import { toRefusal } from '../failures'
import { Refusal } from '../refusal'

const MAX_BATCH = 500
/** A connection that hangs must not stop every chat. If it commits after all, a repeat finds that. */
const TIME_LIMIT = { milliseconds: 30_000, message: new Refusal('unavailable') }

export type CommitResult = (StoreResult & { createdAt: string }) | { outcome: 'failed' }
type Commit = (message: NewMessage) => Promise<CommitResult>

type Waiting = { message: NewMessage; settle: (result: CommitResult) => void }

const keyOf = (senderId: string, clientId?: string): string => `${senderId}${clientId}`
const laneOf = ({ senderId, channelId }: NewMessage): string => senderId + channelId

/** A message that follows another of its batch and chat shares its fate, and so its condition. */
function toRows(batch: Waiting[]): NewMessage[] {
  const rows = new Map<string, NewMessage>()
  for (const { message } of batch) {
    const before = message.afterClientId && rows.get(keyOf(message.senderId, message.afterClientId))
    const sharesFate = before && before.channelId === message.channelId
    const row = sharesFate ? { ...message, afterClientId: before.afterClientId } : message
    rows.set(keyOf(message.senderId, message.clientId), row)
  }
  return [...rows.values()]
}

function asRepeat(result: CommitResult): CommitResult {
  return result.outcome === 'stored' ? { ...result, outcome: 'repeated' } : result
}

/** Commits the messages that arrive together as one. Each promise settles after its commit. */
export function createCommitter(store: MessageStore, log: Logger): Commit {
  const waiting: Waiting[] = []
  const unsettled = new Map<string, Promise<CommitResult>>()
  let isRunning = false

  async function commit(batch: Waiting[]): Promise<'done' | 'outage' | 'fault'> {
    const createdAt = new Date().toISOString()
    try {
      const results = await pTimeout(store(toRows(batch), createdAt), TIME_LIMIT)
      // Answering waits a turn, so that the database is at work on the next batch meanwhile.
      setImmediate(() => {
        for (const [index, { settle }] of batch.entries()) {
          const result = results[index]
          settle(result ? { createdAt, ...result } : { outcome: 'failed' })
        }
      })
      return 'done'
    } catch (error) {
      return toRefusal(error, log).code === 'unavailable' ? 'outage' : 'fault'
    }
  }

  /** One bad message must not harm the others, nor be overtaken by its sender's next. */
  async function commitOneByOne(batch: Waiting[]): Promise<void> {
    const failedLanes = new Set<string>()
    for (const each of batch) {
      const lane = laneOf(each.message)
      if (!failedLanes.has(lane) && (await commit([each])) === 'done') continue
      failedLanes.add(lane)
      each.settle({ outcome: 'failed' })
    }
  }

  async function run(): Promise<void> {
    isRunning = true
    // Every socket that is ready gets read first.
    await nextTurn()
    while (waiting.length > 0) {
      const batch = waiting.splice(0, MAX_BATCH)
      const outcome = await commit(batch)
      if (outcome === 'fault') await commitOneByOne(batch)
      if (outcome !== 'outage') continue
      for (const { settle } of [...batch, ...waiting.splice(0)]) settle({ outcome: 'failed' })
    }
    isRunning = false
  }

  return (message) => {
    const key = keyOf(message.senderId, message.clientId)
    // A repeat shares the answer to the first try, so that no batch holds a message twice.
    const firstTry = unsettled.get(key)
    if (firstTry) return firstTry.then(asRepeat)
    const result = new Promise<CommitResult>((resolve) => {
      const settle = (outcome: CommitResult): void => {
        unsettled.delete(key)
        resolve(outcome)
      }
      waiting.push({ message, settle })
    })
    unsettled.set(key, result)
    if (!isRunning) void run()
    return result
  }
}
