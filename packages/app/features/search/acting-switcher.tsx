import { RadioGroup } from '@saathi/ui/choice-group'
import HeartHandshake from 'lucide-react-native/icons/heart-handshake'
import User from 'lucide-react-native/icons/user'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { setActingWardId, useActingWardId } from '../../stores/acting'
import { useWards } from '../wards/use-wards'

const SELF = 'self'

/** "Searching as", for a caregiver who has wards. */
export function ActingSwitcher(): ReactNode {
  const { t } = useTranslation()
  const { data: wards } = useWards()
  const wardId = useActingWardId()
  if (!wards?.length) return null

  return (
    <RadioGroup
      label={t('search.acting.label')}
      options={[
        { value: SELF, label: t('search.acting.self'), icon: User },
        ...wards.map((ward) => ({ value: ward.id, label: ward.displayName, icon: HeartHandshake })),
      ]}
      value={wardId ?? SELF}
      onChange={(id) => setActingWardId(id === SELF ? null : id)}
    />
  )
}
