import { AxeBuilder } from '@axe-core/playwright'
import { expect, type Page } from '@playwright/test'

/** Runs in the page: controls under 48 px, and text that is cut off or runs off the side. */
function findLayoutFaults(): string[] {
  const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch']
  const controls = `button, input, textarea, a, ${roles.map((role) => `[role=${role}]`)}`
  const isShown = (element: Element) =>
    element.checkVisibility({ visibilityProperty: true }) && element.getClientRects().length > 0
  const nameOf = (element: Element) => element.ariaLabel ?? element.textContent?.slice(0, 60)

  const small = [...document.querySelectorAll(controls)].filter(isShown).filter((element) => {
    const { width, height } = element.getBoundingClientRect()
    return width < 47.5 || height < 47.5
  })

  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    ((getComputedStyle(element).overflowX === 'auto' &&
      getComputedStyle(element).overflowY === 'hidden') ||
      scrollsSideways(element.parentElement))
  const texts = document.querySelectorAll(':is(main, [role=main], [role=dialog], [role=tablist]) *')
  const clipped = [...texts]
    .filter((element) => element.firstChild instanceof Text && isShown(element))
    .filter((element) => {
      const range = document.createRange()
      range.selectNodeContents(element)
      const { left, right } = range.getBoundingClientRect()
      return (left < -1 || right > innerWidth + 1) && !scrollsSideways(element)
    })

  return [
    ...small.map((element) => `under 48 px: ${nameOf(element)}`),
    ...clipped.map((element) => `runs off the screen: ${nameOf(element)}`),
  ]
}

/** No axe violation with 7:1 contrast on, no small target, and no text off the side. */
export async function expectAccessible(page: Page): Promise<void> {
  await page.evaluate(() => document.fonts.ready)
  await expect.poll(() => page.evaluate(findLayoutFaults)).toEqual([])
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, and this mode saves opening a second page for each run.
    .setLegacyMode()
    .options({
      rules: { 'color-contrast-enhanced': { enabled: true } },
      resultTypes: ['violations'],
    })
    .analyze()
  const faults = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
  )
  expect(faults).toEqual([])
}
