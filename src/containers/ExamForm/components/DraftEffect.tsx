import { useTranslation } from 'react-i18next'
import { useShallow } from 'zustand/react/shallow'
import { StatChange } from '@/containers/shared/exams/StatChange'
import { recordWith } from '@/domain/changes'
import { isInAverage } from '@/domain/exams/exam'
import { type ExamDraft, scoreFieldsOf, scoreOf } from '@/domain/exams/examDraft'
import { statsOf } from '@/domain/exams/statistics'
import { hasRulesOrGoal, leadingStats } from '@/domain/graduation/plan'
import { useRecord } from '@/store/record'
import { gradeEffect } from '../gradeEffect'

type Props = { draft: ExamDraft; examId: string; plannedId?: string }

/** The same object while its fields are equal, since a key in the name or the notes changes no figure. */
const useScoreFields = (draft: ExamDraft) => useShallow(scoreFieldsOf)(draft)

/** What saving the draft would do to the statistics and, with rules or a goal, to the graduation figures. */
export function DraftEffect({ draft, examId, plannedId }: Props) {
  const { t } = useTranslation()
  const exams = useRecord((state) => state.exams)
  const plan = useRecord((state) => state.plan)
  const scoreFields = useScoreFields(draft)
  const stored = exams.find(({ id }) => id === examId)
  const score = scoreOf(scoreFields)
  const changed = score ? recordWith(exams, examId, score) : exams
  const panel = { testID: 'exam-effect', before: statsOf(exams), after: statsOf(changed) }

  // Taking a stored exam out of the means does move them.
  const entersMeans = draft.resultKind === 'grade' && draft.inAverage
  if (!entersMeans && !(stored && isInAverage(stored))) {
    return <StatChange {...panel} fields={score ? ['totalCredits'] : []} remark={t('form.effectUngraded')} />
  }
  if (!score) return <StatChange {...panel} fields={[]} remark={t('form.effectPending')} />

  const { mean, base } = leadingStats(plan)
  const graduation = hasRulesOrGoal(plan) && gradeEffect(t, exams, changed, examId, plan, plannedId)
  return <StatChange {...panel} {...graduation} fields={[mean, base]} />
}
