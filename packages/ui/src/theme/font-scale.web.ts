import { useLayoutEffect, useState } from 'react'

function rootScale(): number {
  return Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / 16
}

/** No event tells of a new font size setting, so this watches a box that is one rem wide. */
export function useFontScale(): number {
  const [scale, setScale] = useState(rootScale)
  useLayoutEffect(() => {
    const probe = document.createElement('div')
    probe.style.cssText = 'position:fixed;top:0;width:1rem;height:0'
    document.body.append(probe)
    const observer = new ResizeObserver(() => setScale(rootScale()))
    observer.observe(probe)
    return () => {
      observer.disconnect()
      probe.remove()
    }
  }, [])
  return scale
}
