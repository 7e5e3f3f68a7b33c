import { splitGraphemes } from 'unicode-segmenter/grapheme'
import { hasDevanagari } from './language'

function firstLetter(word: string): string | undefined {
  return [...splitGraphemes(word)].find((grapheme) => /^\p{L}/u.test(grapheme))
}

/** The first letters of the first and last word. Empty for a name without letters. */
export function initialsOf(name: string): string {
  const [first = '', ...rest] = name.split(/\s+/).flatMap((word) => firstLetter(word) ?? [])
  const last = rest.at(-1) ?? ''
  // Two Devanagari letters side by side join up and read as a word.
  return (hasDevanagari(first + last) ? first : first + last).toUpperCase()
}
