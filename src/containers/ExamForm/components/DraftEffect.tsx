import { useTranslation } from 'react-i18next'
import { StatChange } from '../../shared/StatChange'
import { recordWith } from '@/domain/changes'
import { isInAverage } from '@/domain/exam'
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
    after: statsOf(score ? recordWith(exams, examId, score) : exams)
  }

  // Taking a stored exam out of the means does move them.
  const entersMeans = draft.resultKind === 'grade' && draft.inAverage
  if (!entersMeans && !(stored && isInAverage(stored))) {
    return <StatChange {...panel} fields={score ? ['totalCredits'] : []} remark={t('form.effectUngraded')} />
  }
  if (!score) return <StatChange {...panel} fields={[]} remark={t('form.effectPending')} />
  return <StatChange {...panel} fields={['weightedMean', 'weightedBase']} />
}
