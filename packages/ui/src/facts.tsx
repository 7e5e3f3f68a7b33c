import type { ReactNode } from 'react'
import { Icon, type IconSource } from './icon'
import { Wrap, XStack } from './stacks'
import { Text, type Tone } from './text'

export type Fact = { label: string; icon?: IconSource; tone?: Tone }

/** A muted line of icon-and-word facts. Falsy entries are left out. */
export function Facts({
  facts,
}: {
  facts: readonly (Fact | false | null | undefined)[]
}): ReactNode {
  if (!facts.some(Boolean)) return null
  return (
    <Wrap columnGap='md' rowGap={2}>
      {facts.map(
        (fact) =>
          fact && (
            <XStack key={fact.label} gap='xxs' maxWidth='100%'>
              {fact.icon && <Icon icon={fact.icon} size={16} tone={fact.tone ?? 'muted'} />}
              <Text size='small' tone={fact.tone ?? 'muted'} flexShrink={1}>
                {fact.label}
              </Text>
            </XStack>
          ),
      )}
    </Wrap>
  )
}
