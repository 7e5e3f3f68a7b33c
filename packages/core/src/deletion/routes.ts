import { defineRoute } from '../api/route'
import { ownIdParamsSchema, userSchema } from '../profiles/schemas'
import { dataExportSchema } from './schemas'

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

export const exportDataRoute = defineRoute({
  method: 'GET',
  path: '/users/me/export',
  summary: "A copy of the caller's own data",
  response: dataExportSchema,
})
