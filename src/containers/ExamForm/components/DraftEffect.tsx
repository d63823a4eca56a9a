import { useTranslation } from 'react-i18next'
import { useShallow } from 'zustand/react/shallow'
import { StatChange } from '@/containers/shared/exams/StatChange'
import { changedFields, recordWith } from '@/domain/changes'
import { type Exam, type ExamScore, isInAverage, RESULT_FIELDS } from '@/domain/exams/exam'
import { type ExamDraft, scoreFieldsOf, scoreOf } from '@/domain/exams/examDraft'
import { statsOf } from '@/domain/exams/statistics'
import { hasRulesOrGoal, leadingStats, type PlannedExam } from '@/domain/graduation/plan'
import { useRecord } from '@/store/record'
import { gradeEffect } from '../gradeEffect'

type Props = { draft: ExamDraft; examId: string; original?: Exam; passed?: PlannedExam }

/** The same object while its fields are equal, since a key in the name or the notes changes no figure. */
const useScoreFields = (draft: ExamDraft) => useShallow(scoreFieldsOf)(draft)

/** What saving the draft would do to the statistics and, with rules or a goal, to the graduation figures. */
export function DraftEffect({ draft, examId, original, passed }: Props) {
  const { t } = useTranslation()
  const exams = useRecord((state) => state.exams)
  const plan = useRecord((state) => state.plan)
  const requiredCredits = useRecord((state) => state.profile.requiredCredits)
  const scoreFields = useScoreFields(draft)
  const stored = exams.find(({ id }) => id === examId)
  const typed = scoreOf(scoreFields)
  // Save writes only what was edited, beside what another browser tab has changed meanwhile.
  const score =
    typed && stored && original
      ? { ...stored, ...changedFields<ExamScore>(original, typed, RESULT_FIELDS) }
      : typed
  const changed = score ? recordWith(exams, examId, score) : exams
  const panel = { testID: 'exam-effect', before: statsOf(exams), after: statsOf(changed) }

  const graduation =
    score && hasRulesOrGoal(plan) && !plan.finished
      ? gradeEffect(t, {
          exams,
          changed,
          saved: { id: examId, credits: score.credits, date: draft.date },
          plan,
          passed,
          requiredCredits
        })
      : undefined

  // Taking a stored exam out of the means does move them.
  const entersMeans = draft.resultKind === 'grade' && draft.inAverage
  if (!entersMeans && !(stored && isInAverage(stored))) {
    // Its credits may have been expected to carry a grade.
    const moved = graduation?.more.filter(({ before, after }) => before !== after)
    return (
      <StatChange
        {...panel}
        headline={graduation?.headline}
        fields={score ? ['totalCredits'] : []}
        more={moved}
        remark={[t('form.effectUngraded'), graduation?.ungradedRemark].filter(Boolean).join(' ')}
      />
    )
  }
  if (!score) return <StatChange {...panel} fields={[]} remark={t('form.effectPending')} />

  const { mean, base } = leadingStats(plan)
  return <StatChange {...panel} {...graduation} fields={[mean, base]} />
}
