import type { Ward } from '@saathi/core/wards/schemas'
import { Button } from '@saathi/ui/button'
import Pencil from 'lucide-react-native/icons/pencil'
import Search from 'lucide-react-native/icons/search'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { PersonRow } from '../../components/person-row'
import { useAppNavigation } from '../../navigation/hooks'
import { setActingWardId } from '../../stores/acting'

export function WardRow({ ward }: { ward: Ward }): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  // Without its age a card is a plain person, and its distance from the caregiver is left out.
  const { age, ...identity } = ward
  const name = ward.displayName

  function findFriends(): void {
    setActingWardId(ward.id)
    navigation.navigate('Discover')
  }

  return (
    <PersonRow
      isFlush
      person={{ ...identity, caregiverName: null, hasProfile: true, deleted: false }}
      detail={t('profiles.person.age', { age })}
      onPress={() => navigation.navigate('Profile', { profileId: ward.id })}
      actions={
        <>
          <Button
            isCompact
            variant='secondary'
            icon={Search}
            label={t('wards.findFriends')}
            spokenLabel={t('wards.findFriendsFor', { name })}
            onPress={findFriends}
          />
          <Button
            isCompact
            variant='secondary'
            icon={Pencil}
            label={t('common.edit')}
            spokenLabel={t('wards.editSpoken', { name })}
            onPress={() => navigation.navigate('WardForm', { wardId: ward.id })}
          />
        </>
      }
    />
  )
}
