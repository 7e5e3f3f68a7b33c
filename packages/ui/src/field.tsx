import { type ReactNode, useId } from 'react'
import { FieldError } from './field-error'
import { Input, type InputProps } from './input'
import { YStack } from './stacks'
import { Text } from './text'
import { webProps } from './web-props'

type FieldProps = Omit<InputProps, 'isInvalid' | 'isPill'> & {
  hint?: string
  error?: string
}

export function Field({ label, hint, error, ...props }: FieldProps): ReactNode {
  const id = useId()
  const describedBy = [error && `${id}-error`, hint && `${id}-hint`].filter(Boolean).join(' ')

  return (
    <YStack gap='xs'>
      <Text isBold aria-hidden>
        {label}
      </Text>
      {hint ? (
        <Text id={`${id}-hint`} size='small' tone='muted'>
          {hint}
        </Text>
      ) : null}
      <Input
        label={label}
        isInvalid={Boolean(error)}
        minLines={props.multiline ? 3 : 1}
        accessibilityHint={error}
        {...webProps({ 'aria-describedby': describedBy || undefined })}
        {...props}
      />
      <FieldError id={`${id}-error`} message={error} />
    </YStack>
  )
}
