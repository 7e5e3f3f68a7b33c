import { findFocusedRoute, getPathFromState } from '@react-navigation/native'
import { TAB_HOME } from '@saathi/app/navigation/routes'
import type { Links } from './container'
import { detailScreens, tabScreens } from './screens'

function detailPaths(tabName?: string): Record<string, { path: string; exact: true }> {
  return Object.fromEntries(
    Object.entries(detailScreens)
      .filter(([, { tab }]) => !tabName || tab === tabName)
      .map(([name, { path }]) => [name, { path, exact: true }]),
  )
}

const tabs = Object.entries(tabScreens).map(([name, { path }]) => [
  name,
  { path, initialRouteName: TAB_HOME, screens: { [TAB_HOME]: '', ...detailPaths(name) } },
])
const details = { screens: detailPaths() }

export const mainLinks: Links = {
  config: { screens: { Tabs: { screens: Object.fromEntries(tabs) } } },
  // A screen has one address, whichever tab it was opened from.
  getPathFromState(state, config) {
    const route = findFocusedRoute(state)
    if (!route || !(route.name in detailScreens)) return getPathFromState(state, config)
    return getPathFromState({ routes: [route] }, details)
  },
}
