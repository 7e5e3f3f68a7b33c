import { RadioGroup } from '@saathi/ui/choice-group'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { THEME_CHOICES, usePreferences } from '../../stores/preferences'

export function ThemeChoice(): ReactNode {
  const { t } = useTranslation()
  return (
    <RadioGroup
      label={t('settings.theme.label')}
      layout='chips'
      options={THEME_CHOICES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
      value={usePreferences((preferences) => preferences.theme)}
      onChange={(theme) => usePreferences.setState({ theme })}
    />
  )
}
