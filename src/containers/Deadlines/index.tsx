import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Caption } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { Message } from '@/components/feedback/Message'
import { ScrollPage, surfaces } from '@/components/layout/Boxes'
import { ActionBar } from '@/components/layout/FootBars'
import { MAX_DEADLINES } from '@/domain/deadlines/deadline'
import { inOrderOfUrgency, progressOf } from '@/domain/deadlines/progress'
import { useToday } from '@/hooks/useToday'
import { useRecord } from '@/store/record'
import { DeadlineCard } from './DeadlineCard'

export function Deadlines() {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const today = useToday()
  const exams = useRecord((state) => state.exams)
  const { deadlines, planned, finished } = useRecord((state) => state.plan)
  const add = () => navigate('Deadline')
  return (
    <>
      <ScrollPage>
        {inOrderOfUrgency(deadlines, today).map((deadline) => (
          <DeadlineCard
            key={deadline.id}
            progress={progressOf(deadline, { exams, planned }, today)}
            isFinished={finished !== null}
          />
        ))}
        {deadlines.length === 0 ? (
          <Message
            testID="no-deadlines"
            picture="flag-outline"
            title={t('deadlines.empty')}
            text={t('deadlines.emptyHint')}
          />
        ) : (
          <Caption>{t('deadlines.registration')}</Caption>
        )}
      </ScrollPage>
      <ActionBar>
        {deadlines.length < MAX_DEADLINES ? (
          <Button testID="add-deadline" icon="add" label={t('deadlines.add')} onPress={add} />
        ) : (
          <Caption testID="deadlines-full" style={surfaces.fill}>
            {t('deadlines.full', { max: MAX_DEADLINES })}
          </Caption>
        )}
      </ActionBar>
    </>
  )
}
