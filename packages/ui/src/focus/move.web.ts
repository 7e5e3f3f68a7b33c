import type { HostInstance } from 'react-native'

export const SETTLE_MS = 0

export function moveFocus(node: HostInstance): boolean {
  if (!(node instanceof HTMLElement)) return false
  if (node.tabIndex < 0) node.tabIndex = -1
  node.focus()
  return document.activeElement === node
}
