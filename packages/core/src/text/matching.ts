import { foldSpelling } from './fold'

const SAME_SOUND = new Map([
  ['ी', 'ि'],
  ['ू', 'ु'],
  ['ई', 'इ'],
  ['ऊ', 'उ'],
  ['ॉ', 'ा'],
  ['ऑ', 'आ'],
  ['ङ', 'न'],
  ['ञ', 'न'],
  ['ण', 'न'],
  ['ष', 'श'],
  ['ळ', 'ल'],
])

/**
 * Text as it is compared when someone searches: lower case, one space between words, and without
 * what people type differently. That is accents, apostrophes, nuktas, long and short vowels, and
 * the ways to write a nasal (मुंबई, मुम्बई).
 */
export function searchKey(text: string): string {
  return foldSpelling(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u093c\u094d]|['‘’ʻʼ`]/gu, '')
    .replace(/\u0902(?=[प-म])/g, 'म')
    .replace(/\u0902(?=[क-ह])/g, 'न')
    .replace(/\u0902/g, '')
    .replace(/[\u0900-\u097f]/g, (letter) => SAME_SOUND.get(letter) ?? letter)
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim()
}

/** Below this, one wrong letter would match nearly anything. */
const SHORTEST_WITH_SLIP = 4

/**
 * How many letters of `text` are left after `typed`, when `text` starts with it but for one wrong,
 * missing, extra or swapped letter. Undefined when it does not. Both are search keys.
 */
export function restAfterSlip(text: string, typed: string): number | undefined {
  if (typed.length < SHORTEST_WITH_SLIP) return undefined
  let at = 0
  while (at < typed.length && text[at] === typed[at]) at++
  const rest = text.length - typed.length
  if (at === typed.length) return rest

  const resumes = (inText: number, inTyped: number): boolean =>
    inText <= text.length && text.startsWith(typed.slice(inTyped), inText)
  const isSwap = text[at] === typed[at + 1] && text[at + 1] === typed[at]
  if (resumes(at + 1, at)) return rest - 1
  if (resumes(at + 1, at + 1) || (isSwap && resumes(at + 2, at + 2))) return rest
  return resumes(at, at + 1) ? rest + 1 : undefined
}
