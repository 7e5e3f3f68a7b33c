import { type ReactNode, use, useEffect } from 'react'
import { Platform } from 'react-native'
import { announce } from './announce'
import { FocusScopeContext } from './focus/scope'
import { Text, type TextProps } from './text'
import { webProps } from './web-props'

/** Text that a screen reader says when it appears or changes. */
export function LiveText({ children, ...props }: TextProps & { children: string }): ReactNode {
  const scope = use(FocusScopeContext)
  useEffect(() => {
    if (Platform.OS !== 'web' && scope?.isActive !== false) announce(children)
  }, [children, scope])

  return (
    <Text {...webProps({ role: 'alert' })} {...props}>
      {children}
    </Text>
  )
}
