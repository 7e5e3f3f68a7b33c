import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { asksForMoney } from '../src/chat/money-request'
import { hasContactDetails } from '../src/text/contact-details'
import { labelledMessages, score } from './labelled-messages'

const tuning = labelledMessages('tuning')
const heldOut = labelledMessages('held-out')

test('a third of the set is held out, and half of each part is innocent', () => {
  expect([tuning.length, heldOut.length]).toEqual([180, 90])
  expect(new Set([...tuning, ...heldOut].map(({ text }) => text)).size).toBe(270)
  for (const part of [tuning, heldOut]) {
    expect(part.filter(({ label }) => label === 'innocent')).toHaveLength(part.length / 2)
  }
})

describe.each([
  { label: 'money', detect: asksForMoney },
  { label: 'contact', detect: hasContactDetails },
])('the $label detector', ({ label, detect }) => {
  test('agrees with every tuning label', () => {
    expect(score('tuning', label, detect)).toMatchObject({ falseAlarms: [], missed: [] })
  })

  test('keeps its precision and recall on the held-out third', () => {
    const { precision, recall } = score('held-out', label, detect)
    expect(precision).toBeGreaterThanOrEqual(0.95)
    expect(recall).toBeGreaterThanOrEqual(0.85)
  })

  test('gives the same answer whatever the case, spaces, digits or Unicode form', () => {
    const retypings = [
      (text: string) => text.toUpperCase(),
      (text: string) => text.replaceAll(' ', '  '),
      (text: string) => text.normalize('NFD'),
      (text: string) => text.replace(/\d/g, (digit) => '०१२३४५६७८९'[Number(digit)] ?? digit),
      (text: string) => [...text].join('\u200b'),
    ]
    const sameAnswer = fc.property(
      fc.constantFrom(...tuning),
      fc.subarray(retypings),
      ({ text }, changes) =>
        detect(changes.reduce((typed, change) => change(typed), text)) === detect(text),
    )
    fc.assert(sameAnswer, { seed: 5, numRuns: 500 })
  })

  test.each(['1', '1 ', 'a@', ' at ', 'please ', 'पैसे ', '2020 ', '('])(
    'gets through the longest message made of "%s"',
    (piece) => {
      expect(detect(piece.repeat(32_000 / piece.length))).toBe(label === 'contact' && piece === '1')
    },
  )
})
