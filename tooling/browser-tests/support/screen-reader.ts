import { createRequire } from 'node:module'
import type { Virtual } from '@guidepup/virtual-screen-reader'
import type { Page } from '@playwright/test'

declare const reader: Virtual

const READER_FILE = createRequire(import.meta.url).resolve(
  '@guidepup/virtual-screen-reader/browser.js',
)
const MOST_SWIPES = 300

type ScreenReader = {
  /** A swipe forward. Gives what is spoken, such as "button, Sign in". */
  next: () => Promise<string>
  previous: () => Promise<string>
  /** Swipes forward until this is spoken, and gives the whole phrase. */
  nextUntil: (phrase: RegExp | string) => Promise<string>
  /** A double tap. */
  activate: () => Promise<void>
  lastSpoken: () => Promise<string>
  /** Everything spoken so far, announcements included. */
  log: () => Promise<string[]>
}

/** Turns on a virtual screen reader, which lasts until the page is loaded again. */
export async function startScreenReader(page: Page): Promise<ScreenReader> {
  // Served from the app's own origin, so that the content policy stays on.
  await page.route('**/screen-reader.js', (route) => route.fulfill({ path: READER_FILE }))
  await page.evaluate(`import('/screen-reader.js').then(({ virtual }) => {
    globalThis.reader = virtual
    return virtual.start({ container: document.body })
  })`)

  const next = () => page.evaluate(() => reader.next().then(() => reader.lastSpokenPhrase()))
  return {
    next,
    previous: () => page.evaluate(() => reader.previous().then(() => reader.lastSpokenPhrase())),
    async nextUntil(phrase) {
      const heard: string[] = []
      while (heard.length < MOST_SWIPES) {
        const spoken = await next()
        if (typeof phrase === 'string' ? spoken.includes(phrase) : phrase.test(spoken))
          return spoken
        heard.push(spoken)
      }
      throw new Error(`${phrase} was never spoken. Heard:\n${[...new Set(heard)].join('\n')}`)
    },
    activate: () => page.evaluate(() => reader.act()),
    lastSpoken: () => page.evaluate(() => reader.lastSpokenPhrase()),
    log: () => page.evaluate(() => reader.spokenPhraseLog()),
  }
}
