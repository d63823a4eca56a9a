import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/basics/Button'
import { NoticePanel } from '@/components/feedback/NoticePanel'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import type { EarlierVersion } from '@/services/storage/earlierVersions'
import { record } from '@/store/record'

export function DivergedNotice({ version }: { version: EarlierVersion }) {
  const { t } = useTranslation()
  // It navigates by itself, since every tab shows it.
  const navigation = useNavigation()
  return (
    <NoticePanel
      testID="diverged"
      tone="warning"
      title={t('versions.divergedTitle')}
      text={t('versions.divergedText', { exams: t('common.exams', { count: version.examCount }) })}
    >
      <Button
        testID="diverged-dismiss"
        look="bare"
        label={t('versions.dismiss')}
        onPress={() => withErrorToast(record.dismissVersionNotice(version.key))}
      />
      <Button
        testID="diverged-open"
        look="bare"
        label={t('versions.compare')}
        onPress={() => navigation.navigate('EarlierVersion', { versionKey: version.key })}
      />
    </NoticePanel>
  )
}
