import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { Message } from '@/components/feedback/Message'
import { ActionBar } from '@/components/layout/ActionBar'
import { surfaces } from '@/components/layout/surfaces'
import { MAX_DEADLINES } from '@/domain/deadlines/deadline'
import { inOrderOfUrgency, progressOf } from '@/domain/deadlines/progress'
import { useToday } from '@/hooks/useToday'
import { useRecord } from '@/store/record'
import { colors } from '@/theme'
import { DeadlineCard, type DeadlineLinks } from './DeadlineCard'

export function Deadlines({ onAdd, ...links }: DeadlineLinks & { onAdd: () => void }) {
  const { t } = useTranslation()
  const today = useToday()
  const exams = useRecord((state) => state.exams)
  const { deadlines, planned, finished } = useRecord((state) => state.plan)

  return (
    <>
      <ScrollView tabIndex={0} style={styles.page} contentContainerStyle={surfaces.content}>
        {inOrderOfUrgency(deadlines, today).map((deadline) => (
          <DeadlineCard
            key={deadline.id}
            progress={progressOf(deadline, { exams, planned }, today)}
            isFinished={finished !== null}
            {...links}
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
          <AppText font="meta" color="textSecondary">
            {t('deadlines.registration')}
          </AppText>
        )}
      </ScrollView>
      <ActionBar>
        {deadlines.length < MAX_DEADLINES ? (
          <Button
            testID="add-deadline"
            icon="add"
            label={t('deadlines.add')}
            onPress={onAdd}
            style={surfaces.growing}
          />
        ) : (
          <AppText testID="deadlines-full" font="meta" color="textSecondary" style={surfaces.fill}>
            {t('deadlines.full', { max: MAX_DEADLINES })}
          </AppText>
        )}
      </ActionBar>
    </>
  )
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page }
})
