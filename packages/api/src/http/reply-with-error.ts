import { ERRORS, type ErrorBody } from '@saathi/core/api/errors'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import { toRefusal } from '../failures'
import { Refusal } from '../refusal'

function refusalFor(error: FastifyError | Refusal, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error
  const status = error.statusCode ?? 500
  if (status === 413) return new Refusal('too_large')
  if (status === 403 || status === 404 || status === 414) return new Refusal('not_found')
  return status < 500 ? new Refusal('invalid', { body: 'invalid' }) : toRefusal(error, request.log)
}

export function replyWithError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { code, message, fields, retryAfterSeconds } = refusalFor(error, request)
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds)
  return reply
    .status(ERRORS[code][0])
    .send({ error: { code, message, fields } } satisfies ErrorBody)
}
