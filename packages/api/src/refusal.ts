import { ERRORS, type ErrorCode, type FieldErrors } from '@saathi/core/api/errors'

/** Throw it anywhere under a route or a socket handler to answer with that error. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly fields?: FieldErrors,
    readonly retryAfterSeconds?: number,
  ) {
    super(ERRORS[code][1])
  }
}

export function rateLimited(waitMs: number, fields?: FieldErrors): Refusal {
  return new Refusal('rate_limited', fields, Math.max(1, Math.ceil(waitMs / 1000)))
}
