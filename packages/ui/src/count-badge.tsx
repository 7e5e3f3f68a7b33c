import type { ReactNode } from 'react'
import { XStack } from './stacks'
import { Text } from './text'
import { useTextScale } from './theme/use-text-scale'

/** Decoration: the label of whatever it sits in says the count. */
export function CountBadge({ count, max = 99 }: { count: number; max?: number }): ReactNode {
  const textScale = useTextScale()
  if (count <= 0) return null
  return (
    <XStack
      aria-hidden
      minWidth={4 + 17 * textScale}
      justifyContent='center'
      paddingHorizontal={5}
      borderRadius='pill'
      borderWidth={1}
      borderColor='onAccent'
      backgroundColor='lime'
    >
      <Text isBold size='caption' tone='onAccent'>
        {count > max ? `${max}+` : count}
      </Text>
    </XStack>
  )
}
