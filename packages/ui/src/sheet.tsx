import { createContext, type ReactNode, use, useEffect, useState } from 'react'
import { Animated, Modal, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { AboveKeyboard } from './keyboard/keyboard'
import { OverlayHeader } from './overlay-header'
import { YStack } from './stacks'
import { COLUMN_WIDTH, radius, space } from './theme/metrics'
import { useColors } from './theme/use-colors'
import { useIsShort } from './theme/use-text-scale'
import { useSheetMotion } from './use-sheet-motion'
import { webProps } from './web-props'

export type SheetProps = {
  isOpen: boolean
  title: string
  /** Left out, only the sheet's own buttons can end it, as for a notice to acknowledge. */
  onClose?: () => void
  /** The footer has a button that closes it, so the header needs none. */
  hasCancel?: boolean
  children?: ReactNode
  footer?: ReactNode
}

/** Tells the sheet underneath, if there is one, whether another is on top of it. */
const CoverContext = createContext<((isCovered: boolean) => void) | undefined>(undefined)

function OpenSheet({ title, onClose, hasCancel, children, footer }: SheetProps): ReactNode {
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const isPinned = !useIsShort()
  const { offset, dragHandlers } = useSheetMotion(onClose)
  const top = <OverlayHeader title={title} onClose={hasCancel ? undefined : onClose} />
  const bottom = footer ? (
    <YStack gap='sm' paddingHorizontal='lg' paddingTop='xs' paddingBottom='lg'>
      {footer}
    </YStack>
  ) : null

  return (
    <View style={[styles.scrim, { backgroundColor: colors.scrim }]} onAccessibilityEscape={onClose}>
      <AboveKeyboard bottomInset={insets.bottom}>
        <View
          aria-hidden
          style={{ flexGrow: 1, minHeight: insets.top + space.xl }}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <Animated.View
          style={[
            styles.panel,
            { backgroundColor: colors.sheet, paddingBottom: insets.bottom },
            { transform: [{ translateY: offset }] },
          ]}
        >
          <View aria-hidden style={styles.grip} {...dragHandlers}>
            {onClose && (
              <YStack width={40} height={5} borderRadius='pill' backgroundColor='border' />
            )}
          </View>
          {isPinned && top}
          <ScrollView keyboardShouldPersistTaps='handled' style={styles.scroll}>
            {!isPinned && top}
            <YStack gap='lg' paddingHorizontal='lg' paddingTop='xs' paddingBottom='lg'>
              {children}
            </YStack>
            {!isPinned && bottom}
          </ScrollView>
          {isPinned && bottom}
        </Animated.View>
      </AboveKeyboard>
    </View>
  )
}

/**
 * Built on the platform's modal window, which keeps a screen reader's cursor inside and takes
 * Escape and Android's Back. An overlay drawn within the app's own window does not, on a phone.
 */
export function Sheet(props: SheetProps): ReactNode {
  const coverOuter = use(CoverContext)
  const [isCovered, setIsCovered] = useState(false)
  useEffect(() => {
    if (!props.isOpen) return
    coverOuter?.(true)
    return () => coverOuter?.(false)
  }, [props.isOpen, coverOuter])

  if (!props.isOpen) return null
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={props.title}
      {...webProps({ 'aria-hidden': isCovered })}
      onRequestClose={() => props.onClose?.()}
    >
      <CoverContext value={setIsCovered}>
        <OpenSheet {...props} />
      </CoverContext>
    </Modal>
  )
}

const styles = StyleSheet.create({
  scrim: { flex: 1, overflow: 'hidden' },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  grip: { height: space.lg, alignItems: 'center', justifyContent: 'flex-end' },
  scroll: { flexGrow: 0 },
})
