import type { ReactNode } from 'react'
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary'
import { ScreenFailure } from './load-failure'

function Crashed({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  return <ScreenFailure error={error} onRetry={() => resetErrorBoundary()} />
}

/** Keeps a fault in one screen from blanking the whole app. */
export function CrashGuard({ children }: { children: ReactNode }): ReactNode {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>
}
