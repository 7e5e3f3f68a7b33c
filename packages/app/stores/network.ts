import { onlineManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'
import { watchNetwork } from '../utils/watch-network'

onlineManager.setEventListener(watchNetwork)

export function isOnline(): boolean {
  return onlineManager.isOnline()
}

/** Calls `listener` whenever the device goes offline or comes back. Returns the way to stop. */
export function onNetworkChange(listener: (isOnline: boolean) => void): () => void {
  return onlineManager.subscribe(listener)
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onNetworkChange, isOnline)
}
