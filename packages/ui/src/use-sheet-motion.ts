import { useEffect, useMemo, useState } from 'react'
import { Animated, type GestureResponderHandlers, PanResponder, Platform } from 'react-native'
import { isMotionReduced } from './use-reduced-motion'

const RISE = 80
const DISMISS_DISTANCE = 90

type SheetMotion = { offset: Animated.Value; dragHandlers: GestureResponderHandlers }

function settle(offset: Animated.Value): void {
  if (isMotionReduced()) {
    offset.setValue(0)
    return
  }
  const useNativeDriver = Platform.OS !== 'web'
  Animated.spring(offset, { toValue: 0, speed: 24, bounciness: 0, useNativeDriver }).start()
}

/** A short spring on the way in, and a drag of the handle as one more way out. */
export function useSheetMotion(onClose: (() => void) | undefined): SheetMotion {
  const [offset] = useState(() => new Animated.Value(isMotionReduced() ? 0 : RISE))
  useEffect(() => settle(offset), [offset])

  const drag = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
        onPanResponderTerminate: () => settle(offset),
        onPanResponderRelease: (_, { dy }) => {
          if (dy > DISMISS_DISTANCE) onClose?.()
          settle(offset)
        },
      }),
    [offset, onClose],
  )
  return { offset, dragHandlers: drag.panHandlers }
}
