import { expect, type Page } from '@playwright/test'
import type { Language } from '@saathi/core/languages'
import { findAxeFaults } from '../support/accessibility'
import { findLayoutFaults } from '../support/layout-faults'
import { setTextScale } from '../support/open-app'
import { screenshot, title } from '../support/page'
import { WORDS } from '../support/words'
import { TYPED } from './world'

type Look = { theme: 'light' | 'dark'; scale: number }

const [first, second] = process.env.OTHER_LOOKS
  ? (['light', 'dark'] as const)
  : (['dark', 'light'] as const)

/** Every language meets every theme and size in four looks of eight. `OTHER_LOOKS` runs the rest. */
const LOOKS: Record<Language, Look[]> = {
  en: [
    { theme: first, scale: 1 },
    { theme: second, scale: 2 },
  ],
  hi: [
    { theme: second, scale: 1 },
    { theme: first, scale: 2 },
  ],
}

const KEY = new RegExp(`{{|\\b(${Object.keys(WORDS.en).join('|')})\\.[a-z]\\w+`)
const ADDRESS = /\S+@\S+|https?:\S+/g
/** Names that stay in Latin letters in Hindi. */
const NAMES =
  /English|GeoNames|CC BY|Unicode( CLDR|, Inc)?|Inter|Noto Sans Devanagari|SIL Open Font License|Lucide|ISC/g

/** Runs in the page: all that is shown or spoken. */
function readWords(): string[] {
  const words = [...document.querySelectorAll('body :not(noscript, script, style, textarea)')]
    .filter((element) => element.checkVisibility())
    .flatMap((element) => [
      ...['aria-label', 'placeholder', 'alt'].map((name) => element.getAttribute(name)),
      ...[...element.childNodes].map((node) => (node instanceof Text ? node.data : null)),
    ])
  return [document.title, ...words.filter((each) => each !== null)]
}

async function findWordFaults(page: Page, language: Language, names: string[]): Promise<string[]> {
  const data = [...Object.values(TYPED), ...names].sort((a, b) => b.length - a.length)
  return (await page.evaluate(readWords)).flatMap((text) => {
    const own = data.reduce((rest, each) => rest.replaceAll(each, ''), text.replace(ADDRESS, ''))
    if (KEY.test(own)) return [`untranslated key: ${text}`]
    // One or two capitals are the initials in an avatar.
    const isEnglish = /[a-z]|[A-Z]{3}/.test(own.replace(NAMES, ''))
    return language === 'hi' && isEnglish ? [`English in Hindi: ${text}`] : []
  })
}

async function wear(page: Page, { theme, scale }: Look): Promise<void> {
  await Promise.all([page.emulateMedia({ colorScheme: theme }), setTextScale(page, scale)])
  await page.waitForFunction(
    ([theme, size]) => {
      const { colorScheme, fontSize } = getComputedStyle(document.documentElement)
      return colorScheme === theme && fontSize === size
    },
    [theme, `${16 * scale}px`],
  )
  // One frame tells the app of the new size, and the next two lay it out.
  await page.evaluate(async () => {
    for (const _ of [1, 2, 3]) await new Promise(requestAnimationFrame)
    await document.fonts.ready
  })
}

const wornLast = new WeakMap<Page, Look>()

/** Checks what the page shows now. `names` are data that is in English, such as organisations. */
export async function inspect(
  page: Page,
  language: Language,
  state: string,
  names: string[] = [],
): Promise<void> {
  await expect(page.getByRole('progressbar')).toHaveCount(0)
  await page.waitForFunction(
    () => !document.getAnimations().some((each) => each instanceof CSSTransition),
  )
  const faults = await findWordFaults(page, language, names)
  const isCovered = (await page.getByRole('dialog').count()) > 0
  if (!isCovered) await expect.soft(title(page), state).toHaveCount(1)

  const looks = LOOKS[language]
  for (const look of wornLast.get(page) === looks[1] ? looks.toReversed() : looks) {
    if (wornLast.get(page) !== look) await wear(page, look)
    wornLast.set(page, look)
    const name = `${language}-${look.scale * 100}`
    const found = [...(await findAxeFaults(page)), ...(await page.evaluate(findLayoutFaults))]
    faults.push(...found.map((fault) => `${name}: ${fault}`))
    if (process.env.SCREENSHOTS) await screenshot(page, `${name}/${state}`)
  }
  expect.soft(faults, state).toEqual([])
}
