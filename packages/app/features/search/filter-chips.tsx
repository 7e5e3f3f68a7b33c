import { type Filters, NO_FILTERS } from '@saathi/core/search/filters'
import { Button } from '@saathi/ui/button'
import { Chip } from '@saathi/ui/chip'
import { Wrap } from '@saathi/ui/stacks'
import MapPin from 'lucide-react-native/icons/map-pin'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useActiveFilters } from './use-active-filters'
import { useDistanceWords } from './use-distance-words'
import type { Searcher } from './use-searcher'

type FilterChipsProps = {
  searcher: Searcher
  onChange: (filters: Filters) => void
  onOpenSheet: () => void
}

export function FilterChips({ searcher, onChange, onOpenSheet }: FilterChipsProps): ReactNode {
  const { t } = useTranslation()
  const distance = useDistanceWords()
  const active = useActiveFilters(searcher)

  return (
    <Wrap role='group' aria-label={t('search.activeFilters')}>
      {searcher.filters.distanceKm === 'any' && (
        <Chip isSmall icon={MapPin} label={distance.name('any')} onPress={onOpenSheet} />
      )}
      {active.map(({ key, label, without }) => (
        <Chip
          key={key}
          isSmall
          label={label}
          removeLabel={t('search.remove', { filter: label })}
          onPress={() => onChange(without)}
        />
      ))}
      {active.length > 1 && (
        <Button
          isCompact
          variant='quiet'
          label={t('search.clearAll')}
          onPress={() => onChange(NO_FILTERS)}
        />
      )}
    </Wrap>
  )
}
