import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/basics/Button'
import { dismissInstallHint, installHintFor } from '@/services/installation'
import { NoticePanel } from '../StorageNotices/NoticePanel'

/** In Safari, until it is dismissed: how to install the app, so that the record is not erased. */
export function InstallHint() {
  const { t } = useTranslation()
  const [device, setDevice] = useState(installHintFor)
  if (!device) return null

  function dismiss() {
    setDevice(null)
    dismissInstallHint()
  }

  return (
    <NoticePanel
      testID="install-hint"
      tone="warning"
      title={t('install.title')}
      text={t('install.text', { how: t(`install.how.${device}`) })}
    >
      <Button
        testID="install-hint-dismiss"
        look="bare"
        label={t('install.dismiss')}
        preventDoubleTap
        onPress={dismiss}
      />
    </NoticePanel>
  )
}
