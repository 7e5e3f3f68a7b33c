import { z } from 'zod'
import { defineRoute } from '../api/route'
import { idParamsSchema } from '../api/schemas'

export const callMediaRoute = defineRoute({
  method: 'GET',
  path: '/calls/media',
  summary: "How a call's media travels on this server, if calls are on",
  response: z.object({ media: z.enum(['relayed', 'direct', 'off']) }),
})

export const confirmRoute = defineRoute({
  method: 'POST',
  path: '/calls/:id/confirmation',
  summary: 'Says that the other person in a verification call matched their profile',
  params: idParamsSchema,
})
