import { AccessibilityInfo, type HostInstance } from 'react-native'

/** A screen reader ignores a move made while a screen or a sheet is still sliding in. */
export const SETTLE_MS = 450

export function moveFocus(node: HostInstance): boolean {
  AccessibilityInfo.sendAccessibilityEvent(node, 'focus')
  return true
}
