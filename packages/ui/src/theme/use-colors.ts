import { useUi } from '../context'
import { type Palette, palettes } from './palette'

/** The theme's colours as plain values, for drawings and for React Native's own components. */
export function useColors(): Palette {
  return palettes[useUi().theme]
}
