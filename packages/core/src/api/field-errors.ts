import { z } from 'zod'
import type { FieldErrors } from './errors'

/** The codes of zod's own issues. A schema gives a more exact cause as its message. */
type GeneralFieldCode =
  | 'required'
  | 'invalid'
  | 'unknown_value'
  | 'too_short'
  | 'too_long'
  | 'too_small'
  | 'too_big'
  | 'too_many'

function codeOf(issue: z.core.$ZodRawIssue): GeneralFieldCode {
  if (issue.input === undefined) return 'required'
  if (issue.code === 'invalid_value') return 'unknown_value'
  if (issue.code === 'too_small') return issue.origin === 'number' ? 'too_small' : 'too_short'
  if (issue.code !== 'too_big') return 'invalid'
  if (issue.origin === 'array') return 'too_many'
  return issue.origin === 'number' ? 'too_big' : 'too_long'
}

/** Makes every zod message a field error code. The app and the server each call it at start. */
export function reportIssuesAsCodes(): void {
  z.config({ customError: codeOf })
}

/** Keeps the first cause of each field. A list's items count as the list. */
export function toFieldErrors(error: z.ZodError, wholeName: string): FieldErrors {
  const fields: FieldErrors = {}
  for (const { path, message } of error.issues) {
    fields[path.filter((key) => typeof key === 'string').join('.') || wholeName] ??= message
  }
  return fields
}
