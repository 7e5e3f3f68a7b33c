import fc from 'fast-check'
import { expect, test } from 'vitest'
import { ANSWERS, judgeAnswer } from '../src/connections/rules'
import { type ConnectionState, DIRECTIONS } from '../src/connections/schemas'

const moves = fc.array(
  fc.record({ side: fc.constantFrom(...DIRECTIONS), answer: fc.constantFrom(...ANSWERS) }),
)

test('whatever both sides send, consent is needed, an ending is final and a repeat is harmless', () => {
  fc.assert(
    fc.property(moves, (sequence) => {
      let state: ConnectionState = 'pending'
      for (const { side, answer } of sequence) {
        if (judgeAnswer(state, side, answer) !== 'change') continue
        expect(['pending', 'accepted']).toContain(state)
        if (answer !== 'cancelled') expect([state, side]).toEqual(['pending', 'incoming'])
        state = answer
        expect(judgeAnswer(state, side, answer)).toBe('keep')
      }
    }),
    { seed: 5 },
  )
})

test.each(DIRECTIONS)('the %s side can end a friendship', (side) => {
  expect(judgeAnswer('accepted', side, 'cancelled')).toBe('change')
})
