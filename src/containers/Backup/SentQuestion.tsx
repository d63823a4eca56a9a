import { useTranslation } from 'react-i18next'
import { create } from 'zustand'
import { Confirmation } from '@/components/overlays/Confirmation'

const useQuestion = create<{ answer: ((wasSent: boolean) => void) | null }>(() => ({ answer: null }))

export const askIfSent = () =>
  new Promise<boolean>((answer) => useQuestion.setState({ answer })).finally(() =>
    useQuestion.setState({ answer: null })
  )

/** It is mounted once for the whole app, since a backup can start from a menu, a page or a dialog. */
export function SentQuestion() {
  const { t } = useTranslation()
  const { answer } = useQuestion()
  if (!answer) return null
  return (
    <Confirmation
      harmless
      title={t('sending.question')}
      text={t('sending.reason')}
      acceptLabel={t('sending.yes')}
      cancelLabel={t('sending.no')}
      onAccept={() => answer(true)}
      onCancel={() => answer(false)}
    />
  )
}
