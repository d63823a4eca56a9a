import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Caption } from '@/components/basics/AppText'
import { Toggle } from '@/components/form/Toggle'
import { RemovalEffect } from '@/containers/shared/exams/RemovalEffect'
import { ChangePrompt } from '@/containers/shared/record/ChangePrompt'
import { type Exam, gradeText } from '@/domain/exams/exam'
import { namesakesOf } from '@/domain/exams/examMatching'
import { joinSentences } from '@/languages/sentence'
import { currentRecord, record } from '@/store/record'

type Props = {
  exam: Exam
  /** Tells whether the form has edits, which the move leaves behind. */
  edited: boolean
  onMoved: (plannedId: string) => void
  onClose: () => void
}

export function MoveBackPrompt({ exam, edited, onMoved, onClose }: Props) {
  const { t } = useTranslation()
  const { grade } = exam
  const [asRefused, setAsRefused] = useState(false)
  const [namesake] = useState(() => namesakesOf(currentRecord().plan.planned, exam.name)[0])
  const notes = joinSentences(
    namesake && t('planned.alsoPlanned', { credits: t('common.credits', { count: namesake.credits }) }),
    edited && t('planned.unsavedEdits')
  )

  return (
    <ChangePrompt
      harmless
      title={t('planned.moveTitle')}
      acceptLabel={t('planned.move')}
      change={() => record.moveBack(exam.id, asRefused)}
      onClose={onClose}
      onDone={onMoved}
    >
      <RemovalEffect exam={exam} movesBack />
      {grade !== null && (
        <Toggle
          testID="field-asRefused"
          label={t('planned.asRefused', { grade: gradeText(grade, exam.lode) })}
          on={asRefused}
          onChange={setAsRefused}
        />
      )}
      {notes !== '' && <Caption color="warning">{notes}</Caption>}
    </ChangePrompt>
  )
}
