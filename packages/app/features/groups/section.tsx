import { Heading } from '@saathi/ui/heading'
import { YStack } from '@saathi/ui/stacks'
import { Children, type ReactNode } from 'react'
import { View } from 'react-native'

/** A heading over a short list of keyed rows. Without rows it is left out. */
export function Section({ title, children }: { title: string; children: ReactNode[] }): ReactNode {
  if (children.length === 0) return null
  return (
    <YStack paddingBottom='md'>
      <YStack paddingHorizontal='lg' paddingVertical='xs'>
        <Heading>{title}</Heading>
      </YStack>
      <View role='list' aria-label={title}>
        {Children.map(children, (row) => (
          <View role='listitem'>{row}</View>
        ))}
      </View>
    </YStack>
  )
}
