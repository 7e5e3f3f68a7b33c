import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { type ReactNode, type Ref, useImperativeHandle, useRef } from 'react'
import type { NativeScrollEvent } from 'react-native'
import type { ListProps } from './list'
import { END_SLACK } from './theme/metrics'

export type TranscriptHandle = { scrollToEnd: () => void }

export type TranscriptProps<Item> = Pick<
  ListProps<Item>,
  'label' | 'items' | 'keyOf' | 'renderItem' | 'header' | 'footer'
> & {
  /** The item to open at. Without it, it opens at the end. */
  startIndex?: number
  onEndVisible: (isVisible: boolean) => void
  ref?: Ref<TranscriptHandle>
}

/**
 * A list that is read oldest to newest and grows at both ends. It is not inverted, since a screen
 * reader would then go backwards. It follows the end while the end is in view, and else stays put.
 */
export function Transcript<Item>({ renderItem, ref, ...props }: TranscriptProps<Item>): ReactNode {
  const list = useRef<FlashListRef<Item>>(null)
  const isAtEnd = useRef(props.startIndex === undefined)
  const scrollToEnd = (): void => list.current?.scrollToEnd({ animated: false })
  useImperativeHandle(ref, () => ({ scrollToEnd }))

  function setAtEnd(isVisible: boolean): void {
    isAtEnd.current = isVisible
    props.onEndVisible(isVisible)
  }

  function onScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    setAtEnd(contentSize.height - contentOffset.y - layoutMeasurement.height < END_SLACK)
  }

  return (
    <FlashList
      ref={list}
      role='list'
      aria-label={props.label}
      data={props.items}
      keyExtractor={props.keyOf}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={props.header}
      ListFooterComponent={props.footer}
      initialScrollIndex={props.startIndex}
      maintainVisibleContentPosition={{
        startRenderingFromBottom: props.startIndex === undefined,
        autoscrollToBottomThreshold: 0.1,
        animateAutoScrollToBottom: false,
      }}
      onScroll={(event) => onScroll(event.nativeEvent)}
      // A list too short to scroll sends no scroll event.
      onEndReached={() => setAtEnd(true)}
      onEndReachedThreshold={0.05}
      // The keyboard takes room from below.
      onLayout={() => isAtEnd.current && scrollToEnd()}
      keyboardShouldPersistTaps='handled'
    />
  )
}
