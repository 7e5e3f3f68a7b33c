/** A phone's bundle is one file, so there is nothing more to fetch. */
export async function loadSharedScript(): Promise<void> {}
