import { defineRoute } from '../api/route'
import { searchPageSchema, searchQuerySchema } from './schemas'

export const searchRoute = defineRoute({
  method: 'GET',
  path: '/users/search',
  summary: 'Find people in your country: nearest band first, then most shared interests',
  query: searchQuerySchema,
  response: searchPageSchema,
})
