import { Divider, XStack } from '@saathi/ui/stacks'
import { Text } from '@saathi/ui/text'
import type { ReactNode } from 'react'

/** Starts a day, or the unread messages. As a heading, it lets a screen reader jump there. */
export function Separator({ label, isUnread }: { label: string; isUnread?: boolean }): ReactNode {
  const line = <Divider flexGrow={1} backgroundColor={isUnread ? 'limeText' : 'divider'} />
  return (
    <XStack gap='sm' paddingTop='sm' paddingBottom='xxs'>
      {line}
      <Text
        isBold
        role='heading'
        aria-level={2}
        size='caption'
        tone={isUnread ? 'limeText' : 'muted'}
        textAlign='center'
        flexShrink={1}
      >
        {label}
      </Text>
      {line}
    </XStack>
  )
}
