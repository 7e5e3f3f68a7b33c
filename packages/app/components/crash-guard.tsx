import { YStack } from '@saathi/ui/stacks'
import type { ReactNode } from 'react'
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary'
import { LoadFailure } from './load-failure'

function Crashed({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <YStack flex={1} backgroundColor='page'>
      <LoadFailure error={error} onRetry={() => resetErrorBoundary()} />
    </YStack>
  )
}

/** Keeps a fault in one screen from blanking the whole app. */
export function CrashGuard({ children }: { children: ReactNode }): ReactNode {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>
}
