import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { NoticePanel } from '@/components/feedback/NoticePanel'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import type { EarlierVersion } from '@/services/storage/earlierVersions'
import { record } from '@/store/record'

export function DivergedNotice({ version: { key, examCount } }: { version: EarlierVersion }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const dismiss = () => withErrorToast(record.dismissVersionNotice(key))
  const compare = () => navigate('EarlierVersion', { versionKey: key })
  return (
    <NoticePanel
      testID="diverged"
      title={t('versions.divergedTitle')}
      text={t('versions.divergedText', { exams: t('common.exams', { count: examCount }) })}
      actions={[
        { testID: 'diverged-dismiss', label: t('versions.dismiss'), onPress: dismiss },
        { testID: 'diverged-open', label: t('versions.compare'), onPress: compare }
      ]}
    />
  )
}
