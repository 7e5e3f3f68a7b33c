import { createContext, type RefObject, useEffect, useRef, useState } from 'react'
import type { View } from 'react-native'
import { type FocusTarget, focusOn, whenSettled } from './focus'

/** A screen, as far as focus is concerned. */
type FocusScope = { heading: RefObject<View | null>; isActive: boolean }

type Press = { target: FocusTarget; scope: FocusScope | null }

export const FocusScopeContext = createContext<FocusScope | null>(null)

let lastPress: Press | undefined
/** What opened each overlay that is open, outermost first. */
const openers: (Press | undefined)[] = []

export function rememberPress(press: Press): void {
  lastPress = press
}

type ScreenFocusOptions = { isActive: boolean; focusKey?: string | number; arrival?: FocusTarget }

/** Focuses the heading on arrival, and on return the control that led away. */
export function useScreenFocus({ isActive, focusKey, arrival }: ScreenFocusOptions): FocusScope {
  const [scope] = useState<FocusScope>(() => ({ heading: { current: null }, isActive }))
  const exit = useRef<FocusTarget>(undefined)

  useEffect(() => {
    scope.isActive = isActive
    if (!isActive) {
      exit.current = lastPress?.scope === scope ? lastPress.target : undefined
      return
    }
    return whenSettled(() => {
      if (openers.length === 0) [exit.current, arrival, scope.heading].some(focusOn)
      exit.current = undefined
    })
  }, [isActive, focusKey, arrival, scope])

  useEffect(
    () => () => {
      scope.isActive = false
    },
    [scope],
  )

  return scope
}

/** For a sheet or drawer, mounted while open: focuses its heading, and its opener afterwards. */
export function useOverlayFocus(): RefObject<View | null> {
  const heading = useRef<View>(null)
  const [opener] = useState(lastPress)

  useEffect(() => {
    const [outermost] = openers
    openers.push(opener)
    const cancel = whenSettled(() => focusOn(heading))
    return () => {
      cancel()
      openers.splice(openers.indexOf(opener), 1)
      // If a press in the overlay leads to another screen, Back returns to the overlay's opener.
      lastPress = opener
      whenSettled(() => {
        if (!opener || opener.scope?.isActive === false) return
        if (focusOn(opener.target) || openers.length > 0) return
        if (!focusOn(outermost?.target)) focusOn(opener.scope?.heading)
      })
    }
  }, [opener])

  return heading
}
