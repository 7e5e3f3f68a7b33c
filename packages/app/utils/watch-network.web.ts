// In Chromium, NetInfo listens to the kind of connection only, and misses going offline.
export function watchNetwork(report: (isOnline: boolean) => void): () => void {
  const listening = new AbortController()
  const update = (): void => report(navigator.onLine)
  window.addEventListener('online', update, { signal: listening.signal })
  window.addEventListener('offline', update, { signal: listening.signal })
  update()
  return () => listening.abort()
}
