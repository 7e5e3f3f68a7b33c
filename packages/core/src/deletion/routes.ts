import { defineRoute } from '../api/route'
import { ownIdParamsSchema, userSchema } from '../profiles/schemas'

export const deleteUserRoute = defineRoute({
  method: 'DELETE',
  path: '/users/:id',
  summary: "Deletes the caller's account and ends its sign-ins. It can be restored for 30 days",
  params: ownIdParamsSchema,
})

export const restoreUserRoute = defineRoute({
  method: 'POST',
  path: '/users/me/restore',
  summary: 'Restores a deleted account',
  access: 'returning',
  response: userSchema,
})
