import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { LinkRow, RowDetail } from '@/components/basics/LinkRow'
import { type AnswerProps, OutcomeSheet } from '@/containers/shared/exams/OutcomeSheet'
import { nearSittings, unansweredDay } from '@/domain/planned/sittings'
import { useToday } from '@/hooks/useToday'
import { otherSittingsText, sittingText } from '@/languages/plannedText'
import { useRecord } from '@/store/record'

export type SittingLinks = AnswerProps & { onOpenPlanned: () => void }

/** Counts the days to the next sitting. One whose day has come leads until the student says how it went. */
export function SittingRow({ onOpenPlanned, onAnswer }: SittingLinks) {
  const { t } = useTranslation()
  const today = useToday()
  const sittings = nearSittings(
    useRecord((state) => state.plan.planned),
    today
  )
  const [askedId, setAskedId] = useState<string>()
  const [due] = sittings.due
  const exam = due ?? sittings.next[0]
  if (!exam) return null

  const others = otherSittingsText(t, sittings, today)
  return (
    <>
      <LinkRow
        testID="next-sitting"
        icon="calendar-outline"
        title={exam.name}
        onPress={due ? () => setAskedId(due.id) : onOpenPlanned}
      >
        <RowDetail color={due ? 'primary' : 'textSecondary'}>
          {sittingText(t, (due && unansweredDay(due, today)) ?? exam.date, today)}
        </RowDetail>
        {others !== '' && <RowDetail testID="other-sittings">{others}</RowDetail>}
      </LinkRow>
      {exam.id === askedId && (
        <OutcomeSheet exam={exam} onAnswer={onAnswer} onClose={() => setAskedId(undefined)} />
      )}
    </>
  )
}
