import { useTranslation } from 'react-i18next'
import { AppText } from '../basics/AppText'
import { Confirmation } from './Confirmation'

type Props = { asking: boolean; leave: () => void; stay: () => void }

/** The question of a leave guard. */
export function LeaveConfirmation({ asking, leave, stay }: Props) {
  const { t } = useTranslation()
  if (!asking) return null
  return (
    <Confirmation
      title={t('form.leaveTitle')}
      acceptLabel={t('form.leave')}
      cancelLabel={t('form.stay')}
      onAccept={leave}
      onCancel={stay}
    >
      <AppText>{t('form.leaveText')}</AppText>
    </Confirmation>
  )
}
