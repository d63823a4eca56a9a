import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/basics/Button'
import { NoticePanel } from '@/components/feedback/NoticePanel'
import { dismissInstallHint, installHintFor } from '@/services/installation'

/** Tells a Safari user how to install the app, so that the record is not erased. */
export function InstallHint({ otherwise }: { otherwise: ReactNode }) {
  const { t } = useTranslation()
  const [dismissed, setDismissed] = useState(false)
  const device = !dismissed && installHintFor()
  if (!device) return otherwise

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
