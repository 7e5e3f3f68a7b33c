import { defineRoute } from '../api/route'
import { idParamsSchema, listOf } from '../api/schemas'
import { newWardSchema, wardChangeSchema, wardSchema } from './schemas'

export const createWardRoute = defineRoute({
  method: 'POST',
  path: '/wards',
  summary: 'Adds a profile for a person whom the caller cares for',
  body: newWardSchema,
  response: wardSchema,
  status: 201,
})

export const listWardsRoute = defineRoute({
  method: 'GET',
  path: '/wards',
  summary: "The caller's wards, oldest first",
  response: listOf(wardSchema),
})

export const updateWardRoute = defineRoute({
  method: 'PATCH',
  path: '/wards/:id',
  summary: "Changes a ward's profile",
  params: idParamsSchema,
  body: wardChangeSchema,
  response: wardSchema,
})

export const removeWardRoute = defineRoute({
  method: 'DELETE',
  path: '/wards/:id',
  summary: "Erases a ward's profile, ends their connections and closes their chats",
  params: idParamsSchema,
})
