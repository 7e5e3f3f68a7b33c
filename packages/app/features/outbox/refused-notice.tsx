import { Button } from '@saathi/ui/button'
import { Sheet } from '@saathi/ui/sheet'
import { Text } from '@saathi/ui/text'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { queryClient } from '../../provider/query/client'
import { ApiError } from '../../utils/api-error'
import { errorMessage } from '../../utils/errors'
import type { QueuedWrite } from './core/types'
import { currentOutbox, useOutbox } from './outbox'

type Subject = 'request' | 'answer' | 'block' | 'report' | 'change'

const SUBJECTS: Record<string, Subject> = {
  'POST /connections': 'request',
  'PATCH /connections/:id': 'answer',
  'POST /blocks': 'block',
  'POST /reports': 'report',
}

function dismiss(write: QueuedWrite): void {
  currentOutbox().discard(write.id)
  // Screens may still show the write as if it had been made.
  void queryClient.invalidateQueries()
}

/** Tells of a write that was queued and then refused, wherever the person is by then. */
export function RefusedWriteNotice(): ReactNode {
  const { t } = useTranslation()
  const write = useOutbox(({ entries }) =>
    entries.filter((entry) => entry.type === 'write').find((entry) => entry.refusal),
  )
  if (!write?.refusal) return null
  const close = (): void => dismiss(write)

  return (
    <Sheet
      key={write.id}
      isOpen
      title={t(`outbox.refused.${SUBJECTS[`${write.method} ${write.path}`] ?? 'change'}`)}
      onClose={close}
      footer={<Button label={t('outbox.understood')} onPress={close} />}
    >
      <Text>{t('outbox.triedLater')}</Text>
      <Text>{errorMessage(new ApiError(write.refusal.code, write.refusal.fields))}</Text>
    </Sheet>
  )
}
