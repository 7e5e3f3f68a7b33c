import { z } from 'zod'
import { toAsciiDigits } from '../text/digits'

export const CODE_DIGITS = 6
export const CODE_LIFE_MINUTES = 15

/** Full-width letters and the invisible marks that come with pasted text are tidied away. */
function tidyTyped(text: string): string {
  return toAsciiDigits(text.normalize('NFKC').replace(/\p{Cf}/gu, '')).trim()
}

export const emailSchema = z
  .string()
  .max(300, { abort: true })
  .overwrite((text) => tidyTyped(text).toLowerCase())
  .min(1, { error: 'required', abort: true })
  .regex(z.regexes.email, 'not_an_email')

export const codeSchema = z
  .string()
  .max(40, { error: 'not_a_code', abort: true })
  .overwrite((text) => tidyTyped(text).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), 'not_a_code')
