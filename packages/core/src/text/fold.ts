import { toAsciiDigits } from './digits'

/** One spelling for what people type in many ways: case, width, digits, nukta and nasal marks. */
export function foldSpelling(text: string): string {
  return toAsciiDigits(text.normalize('NFKC').toLowerCase())
    .replace(/\u093c|\p{Cf}/gu, '')
    .replace(/\u0901/g, '\u0902')
}
