import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText } from '../basics/AppText'
import { Button } from '../basics/Button'
import { Confirmation } from './Confirmation'

type Props = {
  asking: boolean
  leave: () => void
  stay: () => void
  /** Saves the form, and calls `leave` only if that succeeds. It is absent where there is nothing that could be saved. */
  save?: (leave: () => void) => unknown
}

export function LeaveConfirmation({ asking, leave, stay, save }: Props) {
  const { t } = useTranslation()
  if (!asking) return null

  // The dialog closes first, so that the form can show an error or ask a question of its own.
  function saveAndLeave() {
    stay()
    return save?.(leave)
  }

  return (
    <Confirmation
      title={t('form.leaveTitle')}
      acceptLabel={t('form.leave')}
      cancelLabel={t('form.stay')}
      otherAction={
        save && (
          <Button testID="confirm-save" label={t('common.save')} onPress={saveAndLeave} style={styles.save} />
        )
      }
      onAccept={leave}
      onCancel={stay}
    >
      <AppText>{t('form.leaveText')}</AppText>
    </Confirmation>
  )
}

const styles = StyleSheet.create({
  save: { width: '100%' }
})
