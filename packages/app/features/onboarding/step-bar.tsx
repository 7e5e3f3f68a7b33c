import { XStack, YStack } from '@saathi/ui/stacks'
import type { ReactNode } from 'react'

/** Decoration: the heading's "Step 3 of 14" says the same in words. */
export function StepBar({ done, steps }: { done: number; steps: readonly string[] }): ReactNode {
  return (
    <XStack aria-hidden gap={3}>
      {steps.map((step, at) => (
        <YStack
          key={step}
          flex={1}
          height={5}
          borderRadius='pill'
          backgroundColor={at < done ? 'accent' : 'divider'}
        />
      ))}
    </XStack>
  )
}
