import { useTranslation } from 'react-i18next'
import { StatChange } from '@/containers/shared/exams/StatChange'
import type { DegreeValues } from '@/domain/degrees/degree'
import { statsOf } from '@/domain/exams/statistics'
import { hasRulesOrGoal, leadingStats } from '@/domain/graduation/plan'
import type { Saved } from '@/domain/saving/saveExam'
import { gradeEffect } from '../gradeEffect'

type Props = {
  degree: DegreeValues
  preview?: Saved
  /** Whether the form's kind of result is one that enters the means. */
  entersMeans: boolean
  /** The exam to take that is linked, if any. */
  plannedId?: string
}

/** What saving the draft would do to the statistics and, with rules or a goal, to the graduation figures. */
export function DraftEffect({ degree, preview, entersMeans, plannedId }: Props) {
  const { t } = useTranslation()
  const { exams, plan } = degree
  const { requiredCredits } = degree.profile
  const panel = { testID: 'exam-effect', before: statsOf(exams), after: statsOf(preview?.exams ?? exams) }

  const graduation =
    preview && hasRulesOrGoal(plan) && !plan.finished
      ? gradeEffect(t, { exams, plan, preview, plannedId, requiredCredits })
      : undefined

  // Taking a recorded grade out of the means does move them.
  if (!entersMeans && panel.after.inAverageCount === panel.before.inAverageCount) {
    // Its credits may have been expected to carry a grade.
    const moved = graduation?.more.filter(({ before, after }) => before !== after)
    return (
      <StatChange
        {...panel}
        headline={graduation?.headline}
        fields={preview ? ['totalCredits'] : []}
        more={moved}
        remark={[t('form.effectUngraded'), graduation?.ungradedRemark].filter(Boolean).join(' ')}
      />
    )
  }
  if (!preview) return <StatChange {...panel} fields={[]} remark={t('form.effectPending')} />

  const { mean, base } = leadingStats(plan)
  return <StatChange {...panel} {...graduation} fields={[mean, base]} />
}
