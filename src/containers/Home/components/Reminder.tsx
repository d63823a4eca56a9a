import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { NoticePanel } from '@/components/feedback/NoticePanel'
import { BackupReminder } from '@/containers/Backup'
import { dismissInstallHint, installHintFor } from '@/services/installation'
import { answerKeepStorage, mustAskToKeepStorage } from '@/services/persistence'

export function Reminder({ hasExams }: { hasExams: boolean }) {
  const { t } = useTranslation()
  const [installsOn, setInstallsOn] = useState(installHintFor)
  const [asksToKeep, setAsksToKeep] = useState(false)
  useEffect(() => {
    if (hasExams) mustAskToKeepStorage().then(setAsksToKeep, () => undefined)
  }, [hasExams])

  function dismissInstalling() {
    setInstallsOn(null)
    dismissInstallHint()
  }

  function answer(wanted: boolean) {
    setAsksToKeep(false)
    answerKeepStorage(wanted)
  }

  if (installsOn)
    return (
      <NoticePanel
        testID="install-hint"
        title={t('install.title')}
        text={t('install.text', { how: t(`install.how.${installsOn}`) })}
        actions={[
          { testID: 'install-hint-dismiss', label: t('install.dismiss'), onPress: dismissInstalling }
        ]}
      />
    )
  if (!asksToKeep || !hasExams) return <BackupReminder />
  const answers = [
    { testID: 'keep-decline', label: t('keep.decline'), onPress: () => answer(false) },
    { testID: 'keep-accept', label: t('keep.accept'), onPress: () => answer(true) }
  ]
  return <NoticePanel testID="keep-hint" title={t('keep.title')} text={t('keep.text')} actions={answers} />
}
