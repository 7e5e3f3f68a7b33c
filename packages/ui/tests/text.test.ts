import { expect, test } from 'vitest'
import { initialsOf } from '../src/initials'
import { languageOf } from '../src/language'

test.each([
  ['किरण वर्मा', 'कि'],
  ['सीमा', 'सी'],
  ['प्रिया', 'प्रि'],
  ['श्री', 'श्री'],
  ['🌻 Test', 'T'],
  ['🌻test', 'T'],
  ['  mary jane o’neil ', 'MO'],
  ['E\u0301mile Zola', 'E\u0301Z'],
  ['👨‍👩‍👧 🌻', ''],
])('the initials of %s are whole letters from the start of its words', (name, initials) => {
  expect(initialsOf(name)).toBe(initials)
})

test('text is spoken in the language of its script, and in the app’s when it has none', () => {
  expect(languageOf('नमस्ते Asha', 'en')).toBe('hi')
  expect(languageOf('Hello', 'hi')).toBe('en')
  expect(languageOf('12:30 🙂', 'hi')).toBe('hi')
})
