import { expect, test } from 'vitest'
import { MODERATOR_EMAIL } from './support/people'
import { itemsOf, suspend } from './support/safety'
import { useServer } from './support/server'

const server = useServer()

test('a report reaches the queue', async () => {
  const [moderator, target] = await Promise.all([
    server.join({ email: MODERATOR_EMAIL }),
    server.join(),
  ])
  await suspend(moderator, target)
  expect(await itemsOf(moderator, '/moderation/reports')).toMatchObject([
    { state: 'suspended', earlierReports: 0 },
  ])
})
