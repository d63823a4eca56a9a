import { useTranslation } from 'react-i18next'
import { StatChange } from '../../shared/StatChange'
import { type ExamDraft, scoreOf } from '@/domain/examDraft'
import { statsOf } from '@/domain/statistics'
import { useRecord } from '@/store/record'

/** What saving the draft would do to the statistics. */
export function DraftEffect({ draft, examId }: { draft: ExamDraft; examId: string }) {
  const { t } = useTranslation()
  const exams = useRecord((state) => state.exams)
  const stored = exams.find(({ id }) => id === examId)
  const score = scoreOf(draft)
  const panel = {
    testID: 'exam-effect',
    before: statsOf(exams),
    after: statsOf(exams, { without: stored, with: score ?? stored })
  }

  // Taking the grade off a stored exam does move the averages.
  if (draft.resultKind !== 'grade' && stored?.resultKind !== 'grade') {
    return <StatChange {...panel} fields={score ? ['totalCredits'] : []} remark={t('form.effectUngraded')} />
  }
  if (!score) return <StatChange {...panel} fields={[]} remark={t('form.effectPending')} />
  return <StatChange {...panel} fields={['weightedMean', 'weightedBase']} />
}
