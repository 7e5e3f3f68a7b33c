import {
  createNavigationContainerRef,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native'
import type { RouteParams } from './routes'

export type ContainerParams = RouteParams & { Tabs: NavigatorScreenParams<ParamListBase> }

/** For code outside any screen: overlays, the drawer and notifications. */
export const navigationRef = createNavigationContainerRef<ContainerParams>()
