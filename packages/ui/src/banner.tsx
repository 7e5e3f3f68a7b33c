import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Info from 'lucide-react-native/icons/info'
import type { ReactNode } from 'react'
import { Icon, type IconSource } from './icon'
import { LiveText } from './live-text'
import { Wrap, XStack, YStack } from './stacks'
import { Text } from './text'
import { useIsNarrow } from './theme/use-text-scale'

const looks = {
  info: { icon: Info, tone: 'accent', fill: 'accentSoft' },
  success: { icon: CircleCheck, tone: 'limeText', fill: 'limeSoft' },
  danger: { icon: CircleAlert, tone: 'danger', fill: 'dangerSoft' },
} as const

type BannerProps = {
  message: string
  tone?: keyof typeof looks
  icon?: IconSource
  /** Not announced: for a note that is part of the page, or that something else announces. */
  isSilent?: boolean
  /** Compact buttons under the message. */
  children?: ReactNode
}

export function Banner({
  message,
  tone = 'info',
  icon,
  isSilent,
  children,
}: BannerProps): ReactNode {
  const look = looks[tone]
  const isNarrow = useIsNarrow()
  const Message = isSilent ? Text : LiveText
  return (
    <YStack gap='sm' padding='md' borderRadius='field' backgroundColor={look.fill}>
      <XStack gap='sm'>
        {!isNarrow && <Icon icon={icon ?? look.icon} tone={look.tone} />}
        <Message size='small' flex={1}>
          {message}
        </Message>
      </XStack>
      {children ? <Wrap>{children}</Wrap> : null}
    </YStack>
  )
}
