// Controls other than tab and line feed, lone surrogates, and marks that override text direction.
// Joiners stay: Hindi, Persian and emoji need them.
const UNWANTED = /(?![\t\n])[\p{Cc}\p{Cs}\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/gu
// Format characters, and the letters and the Braille pattern that draw nothing.
const BLANK = /[\p{Cf}\u115f\u1160\u2800\u3164\uffa0]/gu
const STANDS_ALONE = /[^\p{White_Space}\p{M}]/u

/** Text of several lines, as it is stored and counted. */
export function tidyText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(UNWANTED, '').normalize('NFC').trim()
}

/** Text of one line: every run of spaces and line breaks becomes one space. */
export function tidyLine(text: string): string {
  return tidyText(text).replace(/\s+/g, ' ')
}

export function withoutBlanks(text: string): string {
  return text.replace(BLANK, '').trim()
}

export function isVisible(text: string): boolean {
  return STANDS_ALONE.test(withoutBlanks(text))
}
