/** Fetches the code that the signed-in screens share, which the web build keeps off the page. */
export async function loadSharedScript(): Promise<void> {
  const marker = document.getElementById('shared-script')
  const src = marker?.dataset.src
  if (!src) return
  await new Promise((onload, onerror) => {
    document.head.append(Object.assign(document.createElement('script'), { src, onload, onerror }))
  })
  marker.remove()
}
