import { useTranslation } from 'react-i18next'
import { Words } from '@/components/basics/Words'
import { Confirmation } from '@/components/overlays/Confirmation'
import { record, useRecord } from '@/store/record'
import { attempt } from '../shared/attempt'

export function DeleteAllPrompt({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation()
  const count = useRecord((state) => state.exams.length)
  const hasDamage = useRecord((state) => state.trouble.damaged.includes('exams'))

  async function deleteAll() {
    await attempt(record.deleteAllExams(), t('deletion.allDone'))
    onClose()
  }

  return (
    <Confirmation
      title={t('deletion.allTitle')}
      acceptLabel={t('list.deleteAll')}
      needsWord
      onAccept={deleteAll}
      onCancel={onClose}
    >
      <Words>{t('deletion.allText', { count })}</Words>
      {hasDamage && <Words>{t('deletion.allDamaged')}</Words>}
    </Confirmation>
  )
}
