import { z } from 'zod'
import { defineRoute } from '../api/route'

export const healthRoute = defineRoute({
  method: 'GET',
  path: '/health',
  summary: 'Answers once the database does',
  access: 'public',
  response: z.object({ status: z.literal('ok') }),
})

export const serverInfoRoute = defineRoute({
  method: 'GET',
  path: '/server',
  summary: 'What the app needs to know about this server',
  access: 'public',
  response: z.object({
    /** Where sign-in codes go: `terminal` when the server has no mail set up. */
    codeDelivery: z.enum(['mail', 'terminal']),
    /** The operator's address, for people who are suspended or need help. */
    contactEmail: z.string().nullable(),
  }),
})
