import { befriend } from '../../../apps/server/tests/support/people'
import { expect, test } from '../support/fixtures'

const BUDDIES = 26

test('every row of a long list reaches a screen reader and the keyboard, unscrolled', async ({
  server,
  openApp,
}) => {
  const asha = await server.join()
  for (let number = BUDDIES; number > 0; number--) {
    await befriend(await server.join({ displayName: `Buddy ${number}` }), asha)
  }
  const page = await openApp({ as: asha, path: '/chats', viewport: { width: 390, height: 500 } })
  const rows = page.getByRole('list', { name: 'Chats' }).getByRole('button')
  await expect(rows).toHaveCount(BUDDIES)

  const devtools = await page.context().newCDPSession(page)
  const { nodes } = await devtools.send('Accessibility.getFullAXTree')
  const spoken = nodes.filter(
    ({ role, name }) => role?.value === 'button' && /^Buddy/.test(name?.value),
  )
  expect(spoken).toHaveLength(BUDDIES)

  await rows.first().focus()
  for (let presses = 1; presses < BUDDIES; presses++) await page.keyboard.press('Tab')
  await expect(rows.last()).toBeFocused()
  await expect(rows.last()).toBeInViewport()
})
