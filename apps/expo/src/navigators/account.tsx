import { AccountProvider } from '@saathi/app/provider/account'
import { SignedInProvider } from '@saathi/app/provider/signed-in'
import { useSession } from '@saathi/app/stores/session'
import { type ReactNode, useEffect } from 'react'
import { Container } from './container'
import { DrawerNavigator } from './drawer'
import { mainLinks } from './links'
import { coreScreens, gateScreens } from './screens'
import { ScreenStack } from './stack'

async function preloadCoreScreens(): Promise<void> {
  for (const { component } of coreScreens) await component.preload()
  performance.mark('core-screens-loaded')
}

function Gate({ name }: { name: keyof typeof gateScreens }): ReactNode {
  const screen = gateScreens[name]
  return (
    <Container links={{ config: { screens: { [name]: screen.path } } }}>
      <ScreenStack screens={{ [name]: screen }} />
    </Container>
  )
}

function Main(): ReactNode {
  useEffect(() => {
    // A screen that could not be fetched now is fetched when it is opened.
    preloadCoreScreens().catch(() => undefined)
  }, [])
  return (
    <SignedInProvider>
      <Container links={mainLinks}>
        <DrawerNavigator />
      </Container>
    </SignedInProvider>
  )
}

export function AccountNavigator(): ReactNode {
  const accountId = useSession((session) => session.accountId)
  const status = useSession((session) => session.me?.status)
  if (!accountId) return null
  return (
    <AccountProvider accountId={accountId}>
      {status === undefined && <Gate name='Onboarding' />}
      {status === 'deleted' && <Gate name='Restore' />}
      {status === 'active' && <Main />}
    </AccountProvider>
  )
}
