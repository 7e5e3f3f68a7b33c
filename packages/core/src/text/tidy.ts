// Controls other than tab and line feed, lone surrogates, and marks that override text direction.
// Joiners stay: Hindi, Persian and emoji need them.
const UNWANTED = /(?![\t\n])[\p{Cc}\p{Cs}\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/gu
const VISIBLE = /[^\p{White_Space}\p{M}\p{Cf}\u115f\u1160\u2800\u3164\uffa0]/u

/** Text of several lines, as it is stored and counted. */
export function tidyText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(UNWANTED, '').normalize('NFC').trim()
}

/** Text of one line: every run of spaces and line breaks becomes one space. */
export function tidyLine(text: string): string {
  return tidyText(text).replace(/\s+/g, ' ')
}

export function isVisible(text: string): boolean {
  return VISIBLE.test(text)
}
