import { defineRoute } from '../api/route'
import { listOf } from '../api/schemas'
import { resourceFiltersSchema, resourceSchema } from './schemas'

export const listResourcesRoute = defineRoute({
  method: 'GET',
  path: '/resources',
  summary: 'Disability organisations, by name',
  access: 'account',
  query: resourceFiltersSchema,
  response: listOf(resourceSchema),
})
