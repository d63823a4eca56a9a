import { type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/basics/Button'
import { NoticePanel } from '@/components/feedback/NoticePanel'
import { answerKeepStorage, mustAskToKeepStorage } from '@/services/persistence'

/** Tells a Firefox user why the browser is about to ask for a permission. */
export function KeepStorageHint({ otherwise }: { otherwise: ReactNode }) {
  const { t } = useTranslation()
  const [asking, setAsking] = useState(false)
  useEffect(() => void mustAskToKeepStorage().then(setAsking, () => undefined), [])
  if (!asking) return otherwise

  function answer(wanted: boolean) {
    setAsking(false)
    answerKeepStorage(wanted)
  }

  return (
    <NoticePanel testID="keep-hint" tone="warning" title={t('keep.title')} text={t('keep.text')}>
      <Button testID="keep-decline" look="bare" label={t('keep.decline')} onPress={() => answer(false)} />
      <Button testID="keep-accept" look="bare" label={t('keep.accept')} onPress={() => answer(true)} />
    </NoticePanel>
  )
}
