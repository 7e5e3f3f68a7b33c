import { message, send } from '../support/chat'
import { expect, test } from '../support/fixtures'

test('4. there is no Message button until the request is accepted, and then a message arrives', async ({
  server,
  openApp,
}) => {
  const a = await server.join({ displayName: 'Asha' })
  const b = await server.join({ displayName: 'Bela' })
  const asha = await openApp({ as: a, path: `/profiles/${b.id}` })
  const request = asha.getByRole('button', { name: 'Send buddy request' })
  const messageButton = asha.getByRole('button', { name: /^Message/ })

  await expect(request).toBeVisible()
  await expect(messageButton).toHaveCount(0)
  await request.click()

  const bela = await openApp({ as: b, path: '/requests' })
  const accept = bela.getByRole('button', { name: /^Accept/ })
  await expect(accept).toBeVisible()
  await expect(messageButton).toHaveCount(0)
  await accept.click()

  await messageButton.click()
  await send(asha, 'Hello Bela')
  await bela.getByRole('tab', { name: /^Chats/ }).click()
  await bela.getByRole('button', { name: /^Asha, 1 unread message, Hello Bela/ }).click()
  await expect(message(bela, 'Asha: Hello Bela')).toBeVisible()
  await expect(message(asha, /^You: Hello Bela, .*, Seen$/)).toBeVisible()
})
