import { expect, test } from 'vitest'
import { befriend } from './support/people'
import { useServer } from './support/server'

const server = useServer()

test('an accepted request makes buddies with a chat, and a block ends that', async () => {
  const [a, b] = await Promise.all([server.join(), server.join()])
  const connection = await befriend(a, b)
  expect(connection).toMatchObject({ state: 'accepted', channelId: expect.any(String) })
  expect((await a.get('/connections')).body.items).toMatchObject([{ card: { id: b.id } }])
  expect((await a.post('/blocks', { blockedId: b.id })).status).toBe(204)
  expect((await a.get('/blocks')).body.items).toMatchObject([{ blockedId: b.id }])
  expect((await b.get('/connections')).body.items).toEqual([])
})
