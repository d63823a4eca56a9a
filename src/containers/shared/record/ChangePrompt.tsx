import { useTranslation } from 'react-i18next'
import { Confirmation, type ConfirmationProps } from '@/components/overlays/Confirmation'
import { withErrorToast } from './withErrorToast'

export type PromptProps<Result = unknown> = { onClose: () => void; onDone?: (result: Result) => void }

type Props<Result> = PromptProps<Result> &
  Pick<ConfirmationProps, 'title' | 'text' | 'needsWord' | 'harmless' | 'children'> & {
    acceptLabel?: string
    change: () => Promise<Result>
    doneText?: string
  }

/** Asks before a change to the record, makes it, and closes. `onDone` follows only if it was stored. */
export function ChangePrompt<Result>({ change, doneText, onClose, onDone, ...question }: Props<Result>) {
  const { t } = useTranslation()

  async function accept() {
    const stored = await withErrorToast(change(), doneText)
    onClose()
    if (stored) onDone?.(stored.result)
  }

  return <Confirmation acceptLabel={t('common.delete')} {...question} onAccept={accept} onCancel={onClose} />
}
