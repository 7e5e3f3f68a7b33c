const LATIN = 'U+0-FF,U+131,U+152-153,U+2BB-2BC,U+2000-206F,U+20AC,U+2122,U+2212'
const MORE_LATIN = 'U+100-2FF,U+1E00-1EFF,U+20A0-20C0'
const DEVANAGARI = 'U+900-97F,U+1CD0-1CFF,U+200C-200D,U+25CC,U+A8E0-A8FF'

export type WebFont = [family: string, weight: number, range: string, file: number]

/** One small file for each script. Where ranges overlap, the later one is tried first. */
export const WEB_FONTS: WebFont[] = [
  ['Inter', 400, MORE_LATIN, require('@fontsource/inter/files/inter-latin-ext-400-normal.woff2')],
  ['Inter', 700, MORE_LATIN, require('@fontsource/inter/files/inter-latin-ext-700-normal.woff2')],
  ['Inter', 400, LATIN, require('@fontsource/inter/files/inter-latin-400-normal.woff2')],
  ['Inter', 700, LATIN, require('@fontsource/inter/files/inter-latin-700-normal.woff2')],
  [
    'Noto Sans Devanagari',
    400,
    DEVANAGARI,
    require('@fontsource/noto-sans-devanagari/files/noto-sans-devanagari-devanagari-400-normal.woff2'),
  ],
  [
    'Noto Sans Devanagari',
    700,
    DEVANAGARI,
    require('@fontsource/noto-sans-devanagari/files/noto-sans-devanagari-devanagari-700-normal.woff2'),
  ],
]
