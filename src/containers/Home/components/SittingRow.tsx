import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Caption } from '@/components/basics/AppText'
import { LinkRow } from '@/components/basics/LinkRow'
import { OutcomeSheet } from '@/containers/shared/exams/OutcomeSheet'
import type { CalendarDay } from '@/domain/calendarDay'
import type { PlannedExam } from '@/domain/planned/plannedExam'
import { nearSittings, unansweredDay } from '@/domain/planned/sittings'
import { otherSittingsText, sittingText } from '@/languages/plannedText'

/** Counts the days to the next sitting. One whose day has come leads until the student says how it went. */
export function SittingRow({ planned, today }: { planned: readonly PlannedExam[]; today: CalendarDay }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const [askedId, setAskedId] = useState<string>()
  const sittings = nearSittings(planned, today)
  const [due] = sittings.due
  const exam = due ?? sittings.next[0]
  if (!exam) return null
  const others = otherSittingsText(t, sittings, today)
  const open = () =>
    due ? setAskedId(due.id) : navigate('Tabs', { screen: 'Exams', params: { segment: 'toTake' } })

  return (
    <>
      <LinkRow testID="next-sitting" icon="calendar-outline" title={exam.name} onPress={open}>
        <Caption color={due ? 'primary' : 'textSecondary'}>
          {sittingText(t, (due && unansweredDay(due, today)) ?? exam.date, today)}
        </Caption>
        {others !== '' && <Caption testID="other-sittings">{others}</Caption>}
      </LinkRow>
      {exam.id === askedId && <OutcomeSheet exam={exam} onClose={() => setAskedId(undefined)} />}
    </>
  )
}
