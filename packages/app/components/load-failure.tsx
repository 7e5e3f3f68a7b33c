import { announce } from '@saathi/ui/announce'
import { Button } from '@saathi/ui/button'
import { EmptyState } from '@saathi/ui/empty-state'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { errorMessage } from '../utils/errors'

type LoadFailureProps = { error: unknown; onRetry: () => void }

export function LoadFailure({ error, onRetry }: LoadFailureProps): ReactNode {
  const { t } = useTranslation()
  const message = errorMessage(error)
  useEffect(() => announce(message), [message])
  return (
    <EmptyState icon={CloudOff} title={t('common.notLoaded')} message={message}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  )
}
