import { AccessibilityInfo } from 'react-native'

/** Has a screen reader say something after what it is saying now, without moving its cursor. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true })
}
