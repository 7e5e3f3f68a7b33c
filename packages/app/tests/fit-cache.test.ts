import fc from 'fast-check'
import { expect, test } from 'vitest'
import { fitCache } from '../provider/query/fit-cache'

const cacheOf = (queries) => ({
  buster: '1',
  timestamp: 1,
  clientState: { mutations: [], queries },
})
const query = (name, dataUpdatedAt, length, state = {}) => ({
  queryKey: [name],
  state: { data: 'क'.repeat(length), dataUpdatedAt, status: 'success', ...state },
})
const kept = (queries, maxLength) =>
  JSON.parse(fitCache(cacheOf(queries), maxLength)).clientState.queries

test('the saved cache never passes its limit', () => {
  const ENVELOPE = fitCache(cacheOf([]), 0).length
  fc.assert(
    fc.property(fc.array(fc.nat(900)), fc.nat(5000), (lengths, maxLength) => {
      const cache = cacheOf(lengths.map((length, index) => query(index, index, length)))
      expect(fitCache(cache, maxLength).length).toBeLessThanOrEqual(maxLength + ENVELOPE)
    }),
    { seed: 1 },
  )
})

test('it keeps the latest, and one huge query does not push out the rest', () => {
  const queries = [
    query('old', 1, 800),
    query('huge', 4, 9000),
    query('new', 3, 800),
    query('middle', 2, 800),
  ]
  expect(kept(queries, 2000).map(({ queryKey }) => queryKey[0])).toEqual(['new', 'middle'])
})

test('a copy whose reload failed comes back as plain content', () => {
  const [{ state }] = kept(
    [query('chats', 1, 3, { status: 'error', error: new Error('no_answer') })],
    2000,
  )
  expect(state).toMatchObject({ data: 'ककक', status: 'success', error: null })
})

test('of a long paged list it keeps the first pages, with their cursors', () => {
  const numbers = Array.from({ length: 25 }, (_, at) => at)
  const data = { pages: numbers, pageParams: numbers.map(String) }
  const [{ state }] = kept([query('search', 1, 0, { data })], 2000)
  expect(state.data).toEqual({ pages: [0, 1, 2], pageParams: ['0', '1', '2'] })
})
