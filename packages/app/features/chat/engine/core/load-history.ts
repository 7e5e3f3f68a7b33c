import { type MessagePage, PAGE_SIZE } from '@saathi/core/chat/schemas'
import { type History, NO_HISTORY, withOlderPage } from './history'

/** Someone who was away for longer finds the rest under older messages. */
const MOST_LOADED = 1000

export type FetchPage = (query: { before?: number; limit?: number }) => Promise<MessagePage>

/**
 * Loads from the newest message back to `oldestSeq`. Loading what is already held, and not only
 * what is new, is what fills gaps and brings changed names, blocks and deletions.
 */
export async function loadHistory(fetchPage: FetchPage, oldestSeq: () => number): Promise<History> {
  let history = withOlderPage(NO_HISTORY, await fetchPage({ limit: PAGE_SIZE.usual }))
  while (history.hasOlder && history.messages.length < MOST_LOADED) {
    const before = history.messages[0]?.seq ?? 0
    const limit = Math.min(before - oldestSeq(), PAGE_SIZE.max)
    if (limit <= 0) break
    history = withOlderPage(history, await fetchPage({ before, limit }))
  }
  return history
}
