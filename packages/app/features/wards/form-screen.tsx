import type { Ward } from '@saathi/core/wards/schemas'
import { EmptyState } from '@saathi/ui/empty-state'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Page } from '../../components/page'
import { QueryState } from '../../components/query-state'
import { useParams } from '../../navigation/hooks'
import { newId } from '../../utils/new-id'
import { FormPage } from '../profiles/form-page'
import { RemoveWardButton } from './remove-ward-button'
import { useWards } from './use-wards'
import { toWardDraft } from './ward-draft'
import { WardFields } from './ward-fields'
import { useWardForm } from './ward-form'
import { addWard, editWard, useEditedWards } from './ward-writes'

function WardEditor({ ward }: { ward?: Ward }): ReactNode {
  const { t } = useTranslation()
  const form = useWardForm(toWardDraft(ward))
  const [clientId] = useState(newId)
  const [isRemoved, setIsRemoved] = useState(false)
  return (
    <FormPage
      isLong
      title={ward ? t('wards.editTitle', { name: ward.displayName }) : t('wards.add')}
      form={form}
      save={(values) => (ward ? editWard(ward.id, values) : addWard(values, clientId))}
      isDone={isRemoved}
    >
      <WardFields control={form.control} />
      {ward && <RemoveWardButton ward={ward} onRemoved={() => setIsRemoved(true)} />}
    </FormPage>
  )
}

export function WardFormScreen(): ReactNode {
  const { t } = useTranslation()
  const wardId = useParams<'WardForm'>()?.wardId
  const query = useWards()
  const found = useEditedWards(query.data).find(({ id }) => id === wardId)
  // Kept from when it was first found, so that the form outlives the ward's removal.
  const [ward, setWard] = useState(found)
  if (found && found.id !== ward?.id) setWard(found)

  if (!wardId || ward) return <WardEditor key={wardId} ward={wardId ? ward : undefined} />
  return (
    <Page title={t('navigation.Wards')}>
      <QueryState query={query}>{() => <EmptyState title={t('profiles.gone')} />}</QueryState>
    </Page>
  )
}
