import { useTranslation } from 'react-i18next'
import { Button, ButtonRow } from '@/components/basics/Button'
import { surfaces } from '@/components/layout/Boxes'
import { useListSources } from '@/containers/shared/record/useListSources'

export function FirstSteps({ onAdd }: { onAdd: () => void }) {
  const { t } = useTranslation()
  const { paste, backup } = useListSources()
  const label = t('home.addFirstExam')
  return (
    <ButtonRow>
      <Button testID="add-first-exam" icon="add" label={label} onPress={onAdd} style={surfaces.wholeRow} />
      <Button testID="home-paste" look="tinted" label={paste.label} onPress={paste.onPress} />
      <Button testID="home-restore" look="tinted" label={backup.label} onPress={backup.onPress} />
    </ButtonRow>
  )
}
