import { useSyncExternalStore } from 'react'
import { AccessibilityInfo } from 'react-native'

// Nothing moves until the system has answered.
let isReduced = true
const listeners = new Set<() => void>()

function update(value: boolean): void {
  isReduced = value
  for (const listener of listeners) listener()
}

void AccessibilityInfo.isReduceMotionEnabled().then(update)
AccessibilityInfo.addEventListener('reduceMotionChanged', update)

function subscribe(listener: () => void): () => void {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

export function isMotionReduced(): boolean {
  return isReduced
}

export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribe, isMotionReduced)
}
