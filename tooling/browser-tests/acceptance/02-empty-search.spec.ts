import { expect, test } from '../support/fixtures'
import { announcements } from '../support/page'
import { chooseFilter, expectPeople, northOf } from '../support/search'

const SENTENCE = 'No one matches yet — widen your distance.'

test('the only user in a city is told to widen the distance', async ({ server, openApp }) => {
  await server.join({ ...northOf('in-la-leh', 60), displayName: 'Dolma' })
  const page = await openApp({ as: await server.join(northOf('in-la-leh')) })

  await chooseFilter(page, 'Within 5 km')
  await expect(page.getByRole('button', { name: 'Remove filter: Within 5 km' })).toBeVisible()
  await expect(page.getByRole('heading', { name: SENTENCE })).toBeVisible()
  await expect(announcements(page)).toContainText(SENTENCE)

  await page.getByRole('button', { name: 'Search within 100 km' }).click()
  await expectPeople(page, 'Dolma')
  await expect(page.getByRole('button', { name: 'Filters', exact: true })).toBeFocused()
})
