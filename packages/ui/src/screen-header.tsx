import type { ReactNode, Ref } from 'react'
import type { View } from 'react-native'
import { Heading } from './heading'
import { Column, XStack, YStack } from './stacks'
import { Text } from './text'
import { useTextScale } from './theme/use-text-scale'

export type ScreenHeaderProps = {
  title: string
  subtitle?: string
  /** A smaller title, for a name that shares the bar with several buttons. */
  isTitleSmall?: boolean
  leading?: ReactNode
  trailing?: ReactNode
}

export function ScreenHeader(props: ScreenHeaderProps & { headingRef: Ref<View> }): ReactNode {
  const titleWidth = 150 * Math.min(useTextScale(), 1.6)
  return (
    <Column
      flexDirection='row'
      flexWrap='wrap'
      alignItems='center'
      padding='xs'
      paddingTop='sm'
      minHeight={62}
    >
      <XStack flexGrow={1} flexShrink={1} flexBasis={titleWidth} gap='xxs'>
        {props.leading}
        <YStack flex={1} paddingLeft={props.leading ? 0 : 11}>
          <Heading ref={props.headingRef} level={1} size={props.isTitleSmall ? 'title' : 'heading'}>
            {props.title}
          </Heading>
          {props.subtitle ? (
            <Text size='caption' tone='muted'>
              {props.subtitle}
            </Text>
          ) : null}
        </YStack>
      </XStack>
      {props.trailing ? (
        <XStack
          marginLeft='auto'
          gap='xxs'
          maxWidth='100%'
          flexWrap='wrap'
          justifyContent='flex-end'
        >
          {props.trailing}
        </XStack>
      ) : null}
    </Column>
  )
}
