import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../basics/Button'
import { surfaces } from '../layout/surfaces'
import { Dialog, DialogBody } from './Dialog'

type Props = { title: string; atTop?: boolean; onClose: () => void; children: ReactNode }

/** A dialog that only tells, such as the explanation of a figure. */
export function InfoDialog({ title, atTop, onClose, children }: Props) {
  const { t } = useTranslation()
  const close = (
    <Button
      testID="close-working"
      look="tinted"
      label={t('common.close')}
      onPress={onClose}
      style={surfaces.growing}
    />
  )
  return (
    <Dialog atTop={atTop} onDismiss={onClose}>
      <DialogBody title={title} actions={close}>
        {children}
      </DialogBody>
    </Dialog>
  )
}
