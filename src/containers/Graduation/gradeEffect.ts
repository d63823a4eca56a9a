import type { Exam } from '@/domain/exam'
import { type Forecast, forecastOf, type RecordedExam } from '@/domain/graduation/forecast'
import { withoutPlanned } from '@/domain/graduation/plannedExams'
import type { Plan } from '@/domain/plan'
import { amountText, figureText, finalRangeText, neededText, pointsText } from '@/languages/graduationText'
import { i18n } from '@/languages/i18n'
import { storedForecast } from './hooks/useForecast'

function droppedRemark({ current }: Forecast, examId: string) {
  const dropped = current?.dropped.find(({ exam }) => exam.id === examId)
  if (!dropped) return undefined
  const { credits: part, exam } = dropped
  return part === exam.credits
    ? i18n.t('graduation.preview.dropped')
    : i18n.t('graduation.preview.partlyDropped', { part, credits: amountText('credits', exam.credits) })
}

/** Should I refuse this grade? What the graduation figures would be if `exams` became `changed`. */
export function gradeEffect(
  exams: readonly Exam[],
  changed: readonly RecordedExam[],
  examId: string,
  plan: Plan
) {
  const { t } = i18n
  const before = storedForecast(exams, plan)
  const after = forecastOf(changed, withoutPlanned(plan, examId))
  const change = (label: string, textOf: (forecast: Forecast) => string) => ({
    label,
    before: textOf(before),
    after: textOf(after)
  })

  return {
    more: [
      change(t('graduation.start'), ({ current }) => figureText(current?.start)),
      after.needed
        ? change(t('graduation.neededFor', { goal: pointsText(plan.goal) }), ({ needed }) =>
            neededText(needed)
          )
        : change(t('graduation.final'), finalRangeText)
    ],
    remark: droppedRemark(after, examId)
  }
}
