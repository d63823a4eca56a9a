import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Caption } from '@/components/basics/AppText'
import { Toggle } from '@/components/form/Toggle'
import { Question } from '@/components/overlays/Confirmation'
import { Dialog } from '@/components/overlays/Dialog'
import { RemovalEffect } from '@/containers/shared/exams/RemovalEffect'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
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

export const MoveBackPrompt = (props: Props) => (
  <Dialog onDismiss={props.onClose}>
    <MoveBack {...props} />
  </Dialog>
)

function MoveBack({ exam, edited, onMoved, onClose }: Props) {
  const { t } = useTranslation()
  const { grade } = exam
  const [asRefused, setAsRefused] = useState(false)
  const [namesake] = useState(() => namesakesOf(currentRecord().plan.planned, exam.name)[0])
  const notes = joinSentences(
    namesake && t('planned.alsoPlanned', { credits: t('common.credits', { count: namesake.credits }) }),
    edited && t('planned.unsavedEdits')
  )

  async function move() {
    const moved = await withErrorToast(record.moveBack(exam.id, asRefused))
    onClose()
    if (moved) onMoved(moved.result)
  }

  return (
    <Question
      harmless
      title={t('planned.moveTitle')}
      acceptLabel={t('planned.move')}
      onAccept={move}
      onCancel={onClose}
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
    </Question>
  )
}
