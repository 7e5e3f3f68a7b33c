import type { ReactNode } from 'react'
import { Modal, Platform } from 'react-native'
import { FullWindowOverlay } from 'react-native-screens'

type CallWindowProps = { label: string; onEscape: () => void; children: ReactNode }

/** Over everything, open sheets included. iOS shows no second modal beside one that is open. */
export function CallWindow({ label, onEscape, children }: CallWindowProps): ReactNode {
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
    )
  }
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onEscape}
    >
      {children}
    </Modal>
  )
}
