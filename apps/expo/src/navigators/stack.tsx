import type { ParamListBase } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { CrashGuard } from '@saathi/app/components/crash-guard'
import { useReducedMotion } from '@saathi/ui/use-reduced-motion'
import type { ComponentProps, ComponentType, ReactNode } from 'react'

const Stack = createNativeStackNavigator<ParamListBase>()

type ScreenStackProps = {
  screens: Record<string, { component: ComponentType }>
  router?: ComponentProps<typeof Stack.Navigator>['UNSTABLE_router']
}

export function ScreenStack({ screens, router }: ScreenStackProps): ReactNode {
  const animation = useReducedMotion() ? 'none' : 'default'
  return (
    <Stack.Navigator
      UNSTABLE_router={router}
      screenOptions={{ headerShown: false, animation }}
      // The key gives another person or chat a fresh screen, with nothing left from the last.
      screenLayout={({ route, children }) => (
        <CrashGuard key={JSON.stringify(route.params)}>{children}</CrashGuard>
      )}
    >
      {Object.entries(screens).map(([name, { component }]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  )
}
