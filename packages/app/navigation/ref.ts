import { createNavigationContainerRef } from '@react-navigation/native'
import type { RouteParams } from './routes'

/** For code outside any screen: overlays, the drawer and notifications. */
export const navigationRef = createNavigationContainerRef<RouteParams>()
