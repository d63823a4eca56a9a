import { useTranslation } from 'react-i18next'
import { Button } from '@/components/basics/Button'

export function GraduationCard({ onOpen }: { onOpen: () => void }) {
  const { t } = useTranslation()
  return (
    <Button
      testID="open-graduation"
      look="tinted"
      label={t('graduation.title')}
      preventDoubleTap
      onPress={onOpen}
    />
  )
}
