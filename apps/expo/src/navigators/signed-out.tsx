import { SignInScreen } from '@saathi/app/features/auth/screen'
import { SuspendedScreen } from '@saathi/app/features/auth/suspended-screen'
import { WelcomeScreen } from '@saathi/app/features/welcome/screen'
import { type SignOutReason, useSession } from '@saathi/app/stores/session'
import type { ReactNode } from 'react'
import { Container, type Links } from './container'
import { ScreenStack } from './stack'

export const signedOutScreens = {
  Welcome: { path: '', component: WelcomeScreen },
  SignIn: { path: 'sign-in', component: SignInScreen },
  Suspended: { path: 'suspended', component: SuspendedScreen },
}

const links: Links = {
  config: {
    initialRouteName: 'Welcome',
    screens: Object.fromEntries(
      Object.entries(signedOutScreens).map(([name, { path }]) => [name, path]),
    ),
  },
}

const ROUTES_AFTER: Record<SignOutReason, { name: string }[]> = {
  chosen: [{ name: 'Welcome' }],
  expired: [{ name: 'Welcome' }, { name: 'SignIn' }],
  suspended: [{ name: 'Welcome' }, { name: 'Suspended' }],
}

export function SignedOutNavigator(): ReactNode {
  const reason = useSession((session) => session.signOutReason)
  return (
    <Container links={links} initialState={reason ? { routes: ROUTES_AFTER[reason] } : undefined}>
      <ScreenStack screens={signedOutScreens} />
    </Container>
  )
}
