import { useColorScheme } from 'react-native'
import { usePreferences } from '../../stores/preferences'

/** The chosen theme, or else the system's, and dark when the system says nothing. */
export function useThemeName(): 'light' | 'dark' {
  const choice = usePreferences((preferences) => preferences.theme)
  const systemTheme = useColorScheme() === 'light' ? 'light' : 'dark'
  return choice === 'system' ? systemTheme : choice
}
