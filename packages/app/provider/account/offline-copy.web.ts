/** Browsers allow this only over https and on localhost. Elsewhere the app needs a network to open. */
export function keepAppOffline(): void {
  navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined)
}
