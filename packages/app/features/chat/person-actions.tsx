import type { Person } from '@saathi/core/people/schemas'
import { Button } from '@saathi/ui/button'
import UserRound from 'lucide-react-native/icons/user-round'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppNavigation } from '../../navigation/hooks'
import { SafetyActions } from '../safety/safety-actions'

type PersonActionsProps = { person: Person; onDone: () => void }

/** For a sheet about someone in a chat. `onDone` closes that sheet. */
export function PersonActions({ person, onDone }: PersonActionsProps): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()

  function openProfile(): void {
    onDone()
    navigation.navigate('Profile', { profileId: person.id })
  }

  return (
    <>
      <SafetyActions person={person} onBlocked={onDone} onReported={onDone} />
      {person.hasProfile && (
        <Button
          variant='secondary'
          icon={UserRound}
          label={t('common.viewProfile')}
          onPress={openProfile}
        />
      )}
    </>
  )
}
