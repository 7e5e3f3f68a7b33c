import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useUi } from './context'
import { useOverlayFocus } from './focus/scope'
import { Heading } from './heading'
import { IconButton } from './icon-button'
import { XStack, YStack } from './stacks'

type OverlayHeaderProps = { title: string; onClose?: () => void }

/** The top of a sheet or drawer. It takes the focus when it appears and hands it back after. */
export function OverlayHeader({ title, onClose }: OverlayHeaderProps): ReactNode {
  const { labels } = useUi()
  const heading = useOverlayFocus()
  return (
    <XStack alignItems='flex-start' gap='xs' paddingLeft='lg' paddingRight='xs' paddingTop='xs'>
      <YStack flex={1} minHeight='target' justifyContent='center'>
        <Heading ref={heading}>{title}</Heading>
      </YStack>
      {onClose && <IconButton icon={X} label={labels.close} onPress={onClose} />}
    </XStack>
  )
}
