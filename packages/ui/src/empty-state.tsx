import type { ReactNode } from 'react'
import { Heading } from './heading'
import { Icon, type IconSource } from './icon'
import { YStack } from './stacks'
import { Text } from './text'
import { useIsShort } from './theme/use-text-scale'

type EmptyStateProps = {
  title: string
  message?: string
  icon?: IconSource
  /** Buttons for what to do next. */
  children?: ReactNode
}

export function EmptyState({ title, message, icon, children }: EmptyStateProps): ReactNode {
  const isShort = useIsShort()
  return (
    <YStack flexGrow={1} justifyContent='center' gap='md' padding='lg'>
      {icon && !isShort && (
        <YStack alignSelf='center' padding='xl' borderRadius={999} backgroundColor='accentSoft'>
          <Icon icon={icon} size={36} tone='accent' />
        </YStack>
      )}
      <Heading size='heading' textAlign='center'>
        {title}
      </Heading>
      {message ? (
        <Text tone='muted' textAlign='center'>
          {message}
        </Text>
      ) : null}
      {children ? (
        <YStack alignSelf='center' width='100%' maxWidth={360} gap='sm' paddingTop='xs'>
          {children}
        </YStack>
      ) : null}
    </YStack>
  )
}
