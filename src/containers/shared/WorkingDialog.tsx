import type { ReactNode } from 'react'
import { Button } from '@/components/basics/Button'
import { surfaces } from '@/components/layout/surfaces'
import { Dialog, DialogBody } from '@/components/overlays/Dialog'
import { useTranslation } from '@/hooks/useTranslation'

type Props = { title: string; onClose: () => void; children: ReactNode }

/** Holds the explanation of a figure. */
export function WorkingDialog({ title, onClose, children }: Props) {
  const { t } = useTranslation()
  const close = (
    <Button
      testID="close-working"
      look="tinted"
      label={t('common.close')}
      preventDoubleTap
      onPress={onClose}
      style={surfaces.growing}
    />
  )
  return (
    <Dialog onDismiss={onClose}>
      <DialogBody title={title} actions={close}>
        {children}
      </DialogBody>
    </Dialog>
  )
}
