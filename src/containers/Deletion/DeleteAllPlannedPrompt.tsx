import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { Confirmation } from '@/components/overlays/Confirmation'
import { OnlyOpenDegree } from '@/containers/shared/record/OnlyOpenDegree'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { record } from '@/store/record'

export function DeleteAllPlannedPrompt({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation()
  return (
    <Confirmation
      title={t('planned.clearTitle')}
      acceptLabel={t('common.delete')}
      onAccept={() => withErrorToast(record.deleteAllPlanned()).then(onClose)}
      onCancel={onClose}
    >
      <OnlyOpenDegree />
      <AppText>{t('planned.clearText')}</AppText>
    </Confirmation>
  )
}
