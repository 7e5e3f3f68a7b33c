import { expect, type Locator, type Page } from '@playwright/test'

/** A way to work the app, so that one journey can be walked with a finger or with keys. */
export type Hands = {
  press: (control: Locator) => Promise<void>
  /** Picks a radio button, or ticks a checkbox. */
  choose: (option: Locator) => Promise<void>
  /** Replaces what the box holds. */
  type: (box: Locator, text: string) => Promise<void>
}

const MOST_KEYS = 60

export const FINGER: Hands = {
  press: (control) => control.click(),
  choose: (option) => option.click(),
  type: (box, text) => box.fill(text),
}

/** Runs in the page: the key that brings the focus closer to this control, or none when it is there. */
function keyTowards(target: Element): string | undefined {
  const focused = document.activeElement
  if (focused === target) return undefined
  const isBehind =
    focused && target.compareDocumentPosition(focused) & Node.DOCUMENT_POSITION_FOLLOWING
  if (target.closest('[role=radiogroup], [role=toolbar]')?.contains(focused)) {
    return isBehind ? 'ArrowUp' : 'ArrowDown'
  }
  return isBehind ? 'Shift+Tab' : 'Tab'
}

/** Real key presses alone: it never clicks, and never sets the focus. */
export function keyboardOf({ keyboard }: Page): Hands {
  async function reach(target: Locator): Promise<void> {
    await expect(target).toBeVisible()
    for (let presses = 0; presses < MOST_KEYS; presses++) {
      const key = await target.evaluate(keyTowards)
      if (!key) return
      await keyboard.press(key)
    }
    throw new Error(`The keyboard does not reach ${target} in ${MOST_KEYS} presses`)
  }

  return {
    async press(control) {
      await reach(control)
      await keyboard.press('Enter')
    },
    async choose(option) {
      await reach(option)
      if ((await option.getAttribute('aria-checked')) !== 'true') await keyboard.press('Space')
    },
    async type(box, text) {
      await reach(box)
      await keyboard.press('ControlOrMeta+A')
      await keyboard.type(text)
    },
  }
}
