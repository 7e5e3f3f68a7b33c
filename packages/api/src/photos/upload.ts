import { toFieldErrors } from '@saathi/core/api/field-errors'
import { MAX_PHOTO_BYTES } from '@saathi/core/photos/limits'
import { photoDescriptionSchema } from '@saathi/core/profiles/fields'
import type { FastifyRequest } from 'fastify'
import { z } from 'zod'
import { Refusal } from '../refusal'
import { refusePhoto } from './encode'

export const UPLOAD_LIMITS = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 4, fieldSize: 8192 }

const uploadSchema = z.object({
  photo: z.instanceof(Buffer, { error: 'required' }),
  description: photoDescriptionSchema.optional(),
})

async function readParts(request: FastifyRequest): Promise<Record<string, unknown>> {
  const parts: [string, unknown][] = []
  if (!request.isMultipart()) return {}
  try {
    for await (const part of request.parts()) {
      parts.push([part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value])
    }
  } catch (error) {
    const { RequestFileTooLargeError } = request.server.multipartErrors
    refusePhoto(error instanceof RequestFileTooLargeError ? 'photo_too_large' : 'not_a_picture')
  }
  return Object.fromEntries(parts)
}

export async function readUpload(request: FastifyRequest): Promise<z.output<typeof uploadSchema>> {
  const { data, error } = uploadSchema.safeParse(await readParts(request))
  if (error) throw new Refusal('invalid', toFieldErrors(error, 'body'))
  return data
}
