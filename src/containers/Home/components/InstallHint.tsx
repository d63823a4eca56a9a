import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/basics/Button'
import { NoticePanel } from '@/components/feedback/NoticePanel'
import { dismissInstallHint, installHintFor } from '@/services/installation'
import { useCanSave } from '@/store/record'

/** In Safari, until it is dismissed: how to install the app, so that the record is not erased. */
export function InstallHint() {
  const { t } = useTranslation()
  const [dismissed, setDismissed] = useState(false)
  // Where the storage is blocked, looking up the dismissal would throw, and Home has a graver notice.
  const device = useCanSave() && !dismissed && installHintFor()
  if (!device) return null

  function dismiss() {
    setDismissed(true)
    dismissInstallHint()
  }

  return (
    <NoticePanel
      testID="install-hint"
      tone="warning"
      title={t('install.title')}
      text={t('install.text', { how: t(`install.how.${device}`) })}
    >
      <Button testID="install-hint-dismiss" look="bare" label={t('install.dismiss')} onPress={dismiss} />
    </NoticePanel>
  )
}
