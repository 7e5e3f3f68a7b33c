import { Asset } from 'expo-asset'
import { type ReactNode, useEffect } from 'react'
import { mountAnnouncer } from '../announce.web'
import { useUi } from '../context'
import * as files from './font-files'
import { palettes } from './palette'

const DEVANAGARI = 'U+0900-097F,U+1CD0-1CFF,U+200C-200D,U+25CC,U+A8E0-A8FF'

/** A browser fetches a face only once it has text for it, and shows a system font meanwhile. */
function face(family: string, weight: number, file: number, range = 'U+0-10FFFF'): string {
  return `@font-face{font-family:"${family}";font-weight:${weight};font-display:swap;
    src:url("${Asset.fromModule(file).uri}");unicode-range:${range}}`
}

const faces = [
  face('Inter', 400, files.Inter_400Regular),
  face('Inter', 700, files.Inter_700Bold),
  face('Noto Sans Devanagari', 400, files.NotoSansDevanagari_400Regular, DEVANAGARI),
  face('Noto Sans Devanagari', 700, files.NotoSansDevanagari_700Bold, DEVANAGARI),
].join('')

export function PlatformRoot({ children }: { children: ReactNode }): ReactNode {
  const { theme, language } = useUi()
  const { page, accent } = palettes[theme]

  useEffect(mountAnnouncer, [])
  useEffect(() => {
    document.documentElement.lang = language
  }, [language])

  return (
    <>
      <style>{faces}</style>
      <style>{`
        html, body { background: ${page}; color-scheme: ${theme} }
        body { -webkit-font-smoothing: antialiased }
        button { text-align: start }
        h1, h2 { margin: 0 }
        input, textarea { scroll-margin-block: 2.5rem 4rem }
        html :focus-visible { outline: 3px solid ${accent}; outline-offset: 2px }
        html [data-ring='inside']:focus-visible { outline-offset: -3px }
        html :is(h1, h2):focus-visible { outline: none }
      `}</style>
      {children}
    </>
  )
}
