import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { SectionTitle } from '@/components/basics/SectionTitle'
import { Confirmation } from '@/components/overlays/Confirmation'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { useHasPainted } from '@/hooks/useHasPainted'
import { record, useRecord } from '@/store/record'
import { PlannedRow, type RowActions } from './PlannedRow'

/** The rest are below the fold, so the page opens without them. */
const FIRST_ROWS = 2

export type PlannedActions = RowActions & { onAdd: () => void }

export function PlannedExams({ onAdd, ...actions }: PlannedActions) {
  const { t } = useTranslation()
  const planned = useRecord((state) => state.plan.planned)
  const [clearing, setClearing] = useState(false)
  const shown = useHasPainted() ? planned : planned.slice(0, FIRST_ROWS)

  async function clear() {
    if (await withErrorToast(record.updatePlan((plan) => ({ ...plan, planned: [] })))) setClearing(false)
  }

  return (
    <>
      <SectionTitle>{t('planned.title')}</SectionTitle>
      {planned.length === 0 && <AppText color="textSecondary">{t('planned.empty')}</AppText>}
      <Button testID="add-planned" look="tinted" icon="add" label={t('planned.add')} onPress={onAdd} />
      {shown.map((exam) => (
        <PlannedRow key={exam.id} exam={exam} {...actions} />
      ))}
      {planned.length > 1 && (
        <Button
          testID="clear-planned"
          look="bare"
          label={t('planned.clear')}
          onPress={() => setClearing(true)}
        />
      )}
      {clearing && (
        <Confirmation
          title={t('planned.clearTitle')}
          acceptLabel={t('common.delete')}
          onAccept={clear}
          onCancel={() => setClearing(false)}
        >
          <AppText>{t('planned.clearText')}</AppText>
        </Confirmation>
      )}
    </>
  )
}
