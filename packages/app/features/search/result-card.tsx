import type { Card } from '@saathi/core/people/schemas'
import { Wrap } from '@saathi/ui/stacks'
import { Tag } from '@saathi/ui/tag'
import { memo, type ReactNode, type Ref } from 'react'
import { useTranslation } from 'react-i18next'
import type { View } from 'react-native'
import { PersonRow } from '../../components/person-row'
import { useAppNavigation } from '../../navigation/hooks'
import { useCodeLabels } from '../profile-fields/use-code-labels'

/** More would bury the next card, for eyes and ears alike. The profile lists them all. */
const MOST_NAMED = 3

type ResultCardProps = { card: Card; ref?: Ref<View> }

export const ResultCard = memo(function ResultCard({ card, ref }: ResultCardProps): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const named = card.sharedInterests.slice(0, MOST_NAMED).map(useCodeLabels().interest)
  const count = card.sharedInterests.length - named.length

  return (
    <PersonRow
      ref={ref}
      person={card}
      spokenDetail={named.join(', ')}
      onPress={() => navigation.navigate('Profile', { profileId: card.id })}
    >
      {named.length > 0 && (
        <Wrap gap='xxs' paddingTop='xxs'>
          {named.map((label) => (
            <Tag key={label} tone='limeText' label={label} />
          ))}
          {count > 0 && <Tag label={t('search.moreInterests', { count })} />}
        </Wrap>
      )}
    </PersonRow>
  )
})
