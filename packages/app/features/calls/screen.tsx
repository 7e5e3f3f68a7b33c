import { useOverlayFocus } from '@saathi/ui/overlay-focus'
import type { ReactNode } from 'react'
import { ConfirmationView } from './confirmation-view'
import { NoticeView } from './notice-view'
import { OngoingView } from './ongoing-view'
import { useCalls } from './store'

export function CallScreen(): ReactNode {
  const { call, notice, confirmations } = useCalls()
  const heading = useOverlayFocus()
  const [confirmation] = confirmations
  if (call) return <OngoingView heading={heading} call={call} />
  if (notice) return <NoticeView heading={heading} {...notice} />
  if (!confirmation) return null
  return <ConfirmationView key={confirmation.callId} heading={heading} {...confirmation} />
}
