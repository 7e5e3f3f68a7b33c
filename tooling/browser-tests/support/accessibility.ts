import { AxeBuilder } from '@axe-core/playwright'
import { expect, type Page } from '@playwright/test'
import { findLayoutFaults } from './layout-faults'

/** What axe finds, with 7:1 contrast on: by all its rules, or only by those named. */
export async function findAxeFaults(page: Page, only?: string[]): Promise<string[]> {
  // Sending axe to the page costs more than running it, so that is done once.
  const isLoaded = await page.evaluate(() => 'axe' in window)
  const { violations } = await new AxeBuilder({ page, axeSource: isLoaded ? ';' : undefined })
    // The app has no frames, and this mode saves opening a second page for each run.
    .setLegacyMode()
    .options({
      rules: { 'color-contrast-enhanced': { enabled: true } },
      runOnly: only,
      reporter: 'no-passes',
    })
    .analyze()
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
  )
}

/** For a state that only one test can reach. All others belong in a tour (`tours/`). */
export async function expectAccessible(page: Page): Promise<void> {
  await page.evaluate(() => document.fonts.ready)
  await expect.poll(() => page.evaluate(findLayoutFaults)).toEqual([])
  expect(await findAxeFaults(page)).toEqual([])
}
