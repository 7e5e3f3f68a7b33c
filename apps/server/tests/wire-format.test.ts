import { expect, it } from 'vitest'
import { ok } from './support/client'
import { befriend } from './support/people'
import { itemsOf } from './support/safety'
import { useServer } from './support/server'

// What clients other than the app send, and rightly expect to work.

const server = useServer()

it('takes a blank query value as one that was left out', async () => {
  const [asha, ravi] = [await server.join(), await server.join()]
  const { channelId } = await befriend(asha, ravi)
  const device = await asha.connect()
  for (const text of ['one', 'two']) await device.say(channelId, text)

  for (const [path, blanks] of [
    ['/users/search?limit=50', '&actingForWardId=&cursor=&gender='],
    [`/users/${ravi.id}?`, 'actingForWardId='],
    ['/connections?', 'state=&direction=&cursor=&limit='],
    [`/channels/${channelId}/messages?`, 'before=&limit='],
    [`/channels/${channelId}/messages?limit=1`, '&after='],
    ['/resources?', 'country=&category='],
  ])
    expect(await ok(asha.get(path + blanks))).toEqual(await ok(asha.get(path)))
  expect(await itemsOf(asha, '/places?country=IN&q=')).toEqual([])
})

it('takes a UUID of any version as an id', async () => {
  const person = await server.join()
  const id = '11111111-1111-1111-1111-111111111111'
  expect((await person.post('/connections', { toId: id })).status).toBe(404)
  expect((await person.post('/groups', { name: 'Chai club', clientId: id })).status).toBe(201)
})
