import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactNode } from 'react'
import { Icon } from './icon'
import { LiveText } from './live-text'
import { XStack } from './stacks'

export function FieldError({ message, id }: { message?: string; id?: string }): ReactNode {
  if (!message) return null
  return (
    <XStack gap='xs'>
      <Icon icon={CircleAlert} size={18} tone='danger' />
      <LiveText id={id} size='small' tone='danger' flexShrink={1}>
        {message}
      </LiveText>
    </XStack>
  )
}
