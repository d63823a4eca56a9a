import type { StyleProp, ViewStyle } from 'react-native'
import { Button } from '@/components/basics/Button'
import { showToast } from '@/components/overlays/Toasts'
import type { FieldFocus } from '@/hooks/fieldFocus'
import { useTranslation } from '@/hooks/useTranslation'

type Props = {
  testID: string
  form: { justRestarted: boolean; focus: FieldFocus }
  onSave: () => unknown
  style?: StyleProp<ViewStyle>
}

/** A second tap finds an empty form, whose errors would look as if the first had failed. */
export function SaveAndAddButton({ form, onSave, ...button }: Props) {
  const { t } = useTranslation()

  function reassure() {
    showToast('success', t('form.alreadySaved'))
    form.focus.moveTo('name')
  }

  return (
    <Button
      {...button}
      look="tinted"
      label={t('form.saveAndAdd')}
      preventDoubleTap
      onPress={form.justRestarted ? reassure : onSave}
    />
  )
}
