import { type ReactNode, useEffect, useRef } from 'react'
import { type NativeScrollEvent, ScrollView, View } from 'react-native'
import type { ListProps } from './list'
import { space } from './theme/metrics'

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  return contentSize.height - contentOffset.y < layoutMeasurement.height * 2
}

/** Every loaded row is on the page: recycled rows would reach Tab and readers out of order. */
export function List<Item>({ items, keyOf, renderItem, ...props }: ListProps<Item>): ReactNode {
  const scroll = useRef<ScrollView>(null)
  useEffect(() => {
    scroll.current?.scrollTo({ y: 0, animated: false })
  }, [props.scrollKey])

  return (
    <ScrollView
      ref={scroll}
      scrollEventThrottle={100}
      onScroll={(event) => isNearEnd(event.nativeEvent) && props.onEndReached?.()}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: space.lg }}
    >
      {props.header}
      {items.length === 0 ? (
        props.empty
      ) : (
        <View role='list' aria-label={props.label}>
          {items.map((item, index) => (
            <View key={keyOf(item)} role='listitem'>
              {renderItem(item, index)}
            </View>
          ))}
        </View>
      )}
      {props.footer}
    </ScrollView>
  )
}
