import { z } from 'zod'
import { defineRoute } from '../api/route'
import { idSchema } from '../api/schemas'
import { ownIdParamsSchema, userSchema } from '../profiles/schemas'
import { PHOTO_SIZES } from './limits'

export const putPhotoRoute = defineRoute({
  method: 'PUT',
  path: '/users/:id/photo',
  summary: "Replaces the caller's photo. Multipart, with `photo` and an optional `description`",
  params: ownIdParamsSchema,
  response: userSchema,
})

export const removePhotoRoute = defineRoute({
  method: 'DELETE',
  path: '/users/:id/photo',
  summary: "Removes the caller's photo and its description",
  params: ownIdParamsSchema,
  response: userSchema,
})

export const getPhotoRoute = defineRoute({
  method: 'GET',
  path: '/photos/:id/:size',
  summary: 'A photo as WebP. Its address is given only to people who may see the profile',
  access: 'public',
  params: z.object({ id: idSchema, size: z.enum(PHOTO_SIZES) }),
  status: 200,
})
