import { useTranslation } from 'react-i18next'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { Button } from '../basics/Button'
import { surfaces } from '../layout/Boxes'
import { Confirmation, type ConfirmationProps } from './Confirmation'

/** Saves a form, and calls `afterwards` only if that succeeds. */
export type Save = (afterwards: () => void) => unknown

type Props = {
  when: boolean
  save?: Save
  onDiscard?: () => void
}

export function LeaveGuard({ when, save, onDiscard }: Props) {
  const { asking, stay, leave } = useLeaveGuard(when)

  function discard() {
    onDiscard?.()
    leave()
  }

  // The dialog closes first, so that the form can show an error or ask a question of its own.
  function saveAndLeave() {
    stay()
    return save?.(leave)
  }

  return asking && <DiscardPrompt onAccept={discard} onCancel={stay} onSave={save && saveAndLeave} />
}

type PromptProps = Pick<ConfirmationProps, 'onAccept' | 'onCancel'> & { onSave?: () => unknown }

export function DiscardPrompt({ onSave, ...answers }: PromptProps) {
  const { t } = useTranslation()
  return (
    <Confirmation
      {...answers}
      title={t('form.leaveTitle')}
      text={t('form.leaveText')}
      acceptLabel={t('form.leave')}
      cancelLabel={t('form.stay')}
      otherAction={
        onSave && (
          <Button testID="confirm-save" label={t('common.save')} onPress={onSave} style={surfaces.wholeRow} />
        )
      }
    />
  )
}
