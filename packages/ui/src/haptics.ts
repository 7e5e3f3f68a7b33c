import { selectionAsync } from 'expo-haptics'
import { isMotionReduced } from './use-reduced-motion'

export function tapLightly(): void {
  if (!isMotionReduced()) void selectionAsync()
}
