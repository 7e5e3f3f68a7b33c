import { message, send, startChat } from '../support/chat'
import { expect, test } from '../support/fixtures'
import { announcements, goOffline, goOnline } from '../support/page'

test('11. a message sent offline shows as queued, and is delivered once on reconnecting', async ({
  server,
  openApp,
}) => {
  const { asha, device, raviSays } = await startChat(server)
  const page = await openApp({ as: asha, path: '/chats' })
  await expect(page.getByRole('button', { name: /^Ravi/ })).toBeVisible()
  await page.getByRole('tab', { name: 'Discover' }).click()

  await goOffline(page)
  await page.getByRole('tab', { name: 'Chats' }).click()
  await page.getByRole('button', { name: /^Ravi, No messages yet/ }).click()
  await send(page, 'See you soon')
  await expect(message(page, /^You: See you soon, .*, Queued$/)).toContainText('Queued')
  await expect(announcements(page)).toContainText('Message queued.')
  await raviSays('Are you there?')
  const fromAsha = () => device.received('message:new').filter((each) => each.senderId === asha.id)
  expect(fromAsha()).toEqual([])

  await goOnline(page)
  await expect(message(page, /^You: See you soon, .*, Sent$/)).toBeVisible()
  await expect(message(page, 'Ravi: Are you there?')).toBeVisible()
  await raviSays('Good')
  expect(fromAsha()).toMatchObject([{ text: 'See you soon' }])
})
