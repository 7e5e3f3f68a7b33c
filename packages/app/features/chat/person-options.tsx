import type { Person } from '@saathi/core/people/schemas'
import type { ReactNode } from 'react'
import { ViewProfileButton } from '../../components/view-profile-button'
import { SafetyActions } from '../safety/safety-actions'

type PersonOptionsProps = { person: Person; onDone: () => void }

/** For a sheet about someone in a chat. `onDone` closes that sheet. */
export function PersonOptions({ person, onDone }: PersonOptionsProps): ReactNode {
  return (
    <>
      <SafetyActions person={person} onBlocked={onDone} onReported={onDone} />
      <ViewProfileButton person={person} onLeave={onDone} />
    </>
  )
}
