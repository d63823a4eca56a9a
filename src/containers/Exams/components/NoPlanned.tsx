import { useTranslation } from 'react-i18next'
import { Button } from '@/components/basics/Button'
import { Message } from '@/components/feedback/Message'

export function NoPlanned({ onAdd }: { onAdd: () => void }) {
  const { t } = useTranslation()
  return (
    <Message
      testID="no-planned"
      picture="calendar-outline"
      title={t('planned.empty')}
      text={t('planned.emptyHint')}
    >
      <Button testID="add-exam" icon="add" label={t('planned.add')} onPress={onAdd} />
    </Message>
  )
}
