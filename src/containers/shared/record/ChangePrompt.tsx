import { useTranslation } from 'react-i18next'
import { Confirmation, type ConfirmationProps } from '@/components/overlays/Confirmation'
import { withErrorToast } from './withErrorToast'

export type PromptProps = { onClose: () => void; onDone?: () => void }

type Props = PromptProps &
  Pick<ConfirmationProps, 'title' | 'text' | 'needsWord' | 'children'> & {
    acceptLabel?: string
    change: () => Promise<unknown>
    doneText?: string
  }

/** Asks before a change that destroys something, makes it, and closes. `onDone` follows only if it was stored. */
export function ChangePrompt({ change, doneText, onClose, onDone, ...question }: Props) {
  const { t } = useTranslation()

  async function accept() {
    const stored = await withErrorToast(change(), doneText)
    onClose()
    if (stored) onDone?.()
  }

  return <Confirmation acceptLabel={t('common.delete')} {...question} onAccept={accept} onCancel={onClose} />
}
