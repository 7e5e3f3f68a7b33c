/** On a phone the whole app is installed already. */
export function keepAppOffline(): void {}
