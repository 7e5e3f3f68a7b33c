import { AxeBuilder } from '@axe-core/playwright'
import { expect, type Page } from '@playwright/test'
import { findLayoutFaults } from './layout-faults'

const ANY_RATIO = { minThreshold: 0 }

/** Contrast is axe's slowest rule, so the 7:1 rule is made to cover the range of the 4.5:1 one. */
const OPTIONS = {
  rules: { 'color-contrast-enhanced': { enabled: true }, 'color-contrast': { enabled: false } },
  checks: {
    'color-contrast-enhanced': {
      options: { contrastRatio: { normal: ANY_RATIO, large: ANY_RATIO } },
    },
  },
  reporter: 'no-passes',
}

/** What axe finds, with 7:1 contrast on. */
export async function findAxeFaults(page: Page): Promise<string[]> {
  // Sending axe to the page costs more than running it, so that is done once.
  const isLoaded = await page.evaluate(() => 'axe' in window)
  const { violations } = await new AxeBuilder({ page, axeSource: isLoaded ? ';' : undefined })
    // The app has no frames, and this mode saves opening a second page for each run.
    .setLegacyMode()
    .options(OPTIONS)
    .analyze()
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, any }) => `${id}: ${html.slice(0, 200)} ${any[0]?.message ?? ''}`),
  )
}

/** For a state that only one test can reach. All others belong in a tour (`tours/`). */
export async function expectAccessible(page: Page): Promise<void> {
  await page.evaluate(() => document.fonts.ready)
  await expect.poll(() => page.evaluate(findLayoutFaults)).toEqual([])
  expect(await findAxeFaults(page)).toEqual([])
}
