import { writeFileSync } from 'node:fs'
import { type Browser, chromium, expect as expectNow, type Page } from '@playwright/test'
import { befriend, join, signIn } from '../../../apps/server/tests/support/people'
import { type ServerProcess, spawnServer } from '../../../apps/server/tests/support/process'
import { addWard, ask, block, CAREGIVER } from '../../../apps/server/tests/support/safety'
import { version } from '../../../package.json'
import config from '../playwright.config'
import { message, messageBox, send } from '../support/chat'
import { readDevice, type SavedDevice } from '../support/devices'
import { BASICS, guideThrough } from '../support/onboarding'
import { openAppIn } from '../support/open-app'
import { goOffline, goOnline } from '../support/page'
import { chooseFilter } from '../support/search'
import { openFromMenu } from '../support/sign-in'

const expect = expectNow.configure({ timeout: 60_000 })

async function press(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    const options = { name, exact: true }
    await page.getByRole('button', options).or(page.getByRole('tab', options)).click()
  }
}

/** The tokens belong to a server that is gone, and would only alarm a scanner for secrets. */
async function keep(page: Page): Promise<SavedDevice> {
  const device = await readDevice(page)
  const tokens = { accessToken: 'sample', refreshToken: 'sample' }
  return { ...device, 'sign-in': { ...device['sign-in'], ...tokens } }
}

/** Uses the app as a caregiver would, first online and then without a network. */
async function useAsMember(browser: Browser, server: ServerProcess): Promise<SavedDevice> {
  const sample = (name: string, fields = {}): ReturnType<typeof join> =>
    join(server, { displayName: `Sample ${name}`, ...fields })
  const asha = await sample('Asha', CAREGIVER)
  const [ravi, meera, dev, tara, nasir] = await Promise.all([
    sample('Ravi'),
    sample('Meera'),
    sample('Dev'),
    sample('Tara'),
    sample('Nasir'),
  ])
  await addWard(asha, 'Sample Kiran')
  await ask(nasir, asha)
  await befriend(asha, meera)
  const { channelId } = await befriend(asha, ravi)
  await (await ravi.connect()).say(channelId, 'A saved message, नमस्ते')

  const page = await openAppIn(browser, server.url, { as: asha, path: '/settings' })
  await page.getByRole('radio', { name: 'Light' }).click()
  await press(page, 'Back')
  await page.getByRole('radio', { name: 'Sample Kiran' }).click()
  await chooseFilter(page, 'Within 100 km')
  await press(page, /^Sample Dev,/, 'Back', /^Sample Tara,/, 'Back')
  await openFromMenu(page, 'My profile')
  await press(page, 'Back', 'Groups', 'New group')
  await page.getByRole('textbox', { name: 'Group name' }).fill('A group draft')
  await press(page, 'Back', /^Requests/, /^Chats/, /^Sample Meera,/)

  await goOffline(page)
  await send(page, 'A refused message')
  await block(meera, asha)
  await goOnline(page)
  await expect(message(page, /Not sent$/)).toBeVisible()

  await page.route('**/api/**', (route) => route.abort())
  await goOffline(page)
  await press(page, 'Back', 'Discover', /^Sample Dev,/, /^Send buddy request/)
  await block(dev, asha)
  await page.route('**/api/connections', (route) => route.continue(), { times: 1 })
  await goOnline(page)
  await expect(page.getByRole('dialog')).toBeVisible()
  const refused = Object.entries(await readDevice(page)).filter(([, saved]) => saved?.refusal)
  await press(page, 'OK')

  await goOffline(page)
  await press(page, 'Back', /^Sample Tara,/, /^Send buddy request/, 'Back')
  await press(page, /^Requests/, 'Report Sample Nasir')
  await page.getByRole('radio', { name: 'Asking for money' }).click()
  await press(page, 'Send report', 'Block Sample Nasir too')
  await openFromMenu(page, 'My profile')
  await page.getByRole('switch', { name: 'Take a break' }).click()
  await press(page, 'Back', /^Chats/, /^Sample Ravi,/)
  await send(page, 'A queued message')
  await messageBox(page).fill('A draft')
  await expect.poll(async () => JSON.stringify(await readDevice(page))).toContain(tara.id)
  // The notice of a refusal covers the app until it is closed, which removes its entry.
  return { ...(await keep(page)), ...Object.fromEntries(refused) }
}

async function useAsNewcomer(browser: Browser, server: ServerProcess): Promise<SavedDevice> {
  const page = await openAppIn(browser, server.url, { as: await signIn(server) })
  const guide = guideThrough(page)
  await guide.untilBirthDate(BASICS)
  await guide.step('birth-date', () => guide.typeDate(BASICS.birthDate))
  await guide.box(guide.words.profileFields.name.label).fill('Sample Uma')
  return keep(page)
}

const server = await spawnServer()
const browser = await chromium.launch(config.use?.launchOptions)
try {
  const devices = {
    member: await useAsMember(browser, server),
    newcomer: await useAsNewcomer(browser, server),
  }
  const file = new URL(`${version}.json`, import.meta.url)
  // What a release stored is a fact, so its file is never written again.
  writeFileSync(file, `${JSON.stringify(devices, null, 1)}\n`, { flag: 'wx' })
} finally {
  await browser.close()
  await server.close()
}
process.exit()
