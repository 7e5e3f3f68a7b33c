import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Page } from '../../components/page'

export function ConnectionsScreen(): ReactNode {
  const { t } = useTranslation()
  return <Page title={t('navigation.Requests')} />
}
