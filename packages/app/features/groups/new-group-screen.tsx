import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Page } from '../../components/page'

export function NewGroupScreen(): ReactNode {
  const { t } = useTranslation()
  return <Page title={t('common.loading')} />
}
