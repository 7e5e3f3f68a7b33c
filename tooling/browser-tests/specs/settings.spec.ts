import { expect, test } from '../support/fixtures'
import { title } from '../support/page'

test('the theme follows the device until one is chosen, and the choice lasts', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ as: await server.join(), path: '/settings', theme: 'light' })
  const main = page.getByRole('main')
  await expect(main).toHaveCSS('background-color', 'rgb(255, 255, 255)')
  await page.emulateMedia({ colorScheme: 'dark' })
  await expect(main).toHaveCSS('background-color', 'rgb(17, 17, 17)')
  await page.getByRole('radio', { name: 'Light' }).click()
  await page.reload()
  await expect(main).toHaveCSS('background-color', 'rgb(255, 255, 255)')
})

test('each link opens its screen, and Back returns to it', async ({ server, openApp }) => {
  const page = await openApp({ as: await server.join(), path: '/settings' })
  for (const [name, address] of [
    ['Edit my profile', '/me'],
    ['Blocked people', '/settings/blocked'],
    ['Delete my account', '/settings/delete-account'],
    ['About', '/settings/about'],
  ]) {
    await page.getByRole('button', { name }).click()
    await expect(page).toHaveURL(address)
    await expect(title(page)).toBeFocused()
    await page.getByRole('button', { name: 'Back' }).click()
    await expect(page.getByRole('button', { name })).toBeFocused()
  }
})

test('About holds the rules, what is stored and the credits', async ({ server, openApp }) => {
  const page = await openApp({ as: await server.join(), path: '/settings/about' })
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Community rules',
    'What we store, and who sees it',
    'Questions or problems',
    'Credits',
  ])
  await expect(page.getByRole('main')).toContainText(/GeoNames.*CC BY 4\.0.*Unicode CLDR/)
})
