import { useTranslation } from 'react-i18next'
import { Button } from '@/components/basics/Button'
import type { TappableProps } from '@/components/basics/Tappable'

export function SaveAndAddButton(button: Pick<TappableProps, 'testID' | 'onPress' | 'style'>) {
  const { t } = useTranslation()
  return <Button {...button} look="tinted" label={t('form.saveAndAdd')} preventDoubleTap />
}
