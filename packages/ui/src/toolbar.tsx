import type { ReactNode } from 'react'
import { View } from 'react-native'
import { ARROW_STEPS } from './focus/arrows'
import { webProps } from './web-props'

function moveByArrow(event: KeyboardEvent): void {
  const step = ARROW_STEPS[event.key]
  if (!step) return
  event.preventDefault()
  const buttons = [...(event.currentTarget as Element).querySelectorAll('button')]
  buttons.at((buttons.indexOf(event.target as HTMLButtonElement) + step) % buttons.length)?.focus()
}

/** Buttons that share one Tab stop, with arrow keys inside. Only the first has `isTabStop`. */
export function Toolbar({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View {...webProps({ role: 'toolbar', 'aria-label': label, onKeyDown: moveByArrow })}>
      {children}
    </View>
  )
}
