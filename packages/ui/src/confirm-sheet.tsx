import type { ReactNode } from 'react'
import { Button } from './button'
import { useUi } from './context'
import { FieldError } from './field-error'
import { Sheet, type SheetProps } from './sheet'
import { Text } from './text'

type ConfirmSheetProps = Omit<SheetProps, 'footer' | 'onClose' | 'hasCancel'> & {
  message: string
  confirmLabel: string
  cancelLabel?: string
  onConfirm: () => void
  onClose: () => void
  isDanger?: boolean
  isBusy?: boolean
  error?: string
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactNode {
  const { labels } = useUi()
  const buttons = (
    <>
      <Button
        label={props.confirmLabel}
        variant={props.isDanger ? 'danger' : 'main'}
        isBusy={props.isBusy}
        onPress={props.onConfirm}
      />
      <Button
        label={props.cancelLabel ?? labels.cancel}
        variant='secondary'
        onPress={props.onClose}
      />
    </>
  )
  return (
    <Sheet
      hasCancel
      isOpen={props.isOpen}
      title={props.title}
      onClose={props.onClose}
      footer={buttons}
    >
      <Text>{props.message}</Text>
      {props.children}
      <FieldError message={props.error} />
    </Sheet>
  )
}
