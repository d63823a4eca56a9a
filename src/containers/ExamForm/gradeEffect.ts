import type { TFunction } from 'i18next'
import { storedForecast } from '@/containers/shared/forecast/useForecast'
import type { Exam } from '@/domain/exams/exam'
import { type Forecast, forecastOf, type RecordedExam } from '@/domain/graduation/forecast'
import type { Plan } from '@/domain/graduation/plan'
import { withoutPlanned } from '@/domain/graduation/plannedExams'
import { amountText, figureText, finalRangeText, neededText, pointsText } from '@/languages/graduationText'

const droppedOf = ({ current }: Forecast, id: string) => current?.dropped.find(({ exam }) => exam.id === id)

function droppedRemark(t: TFunction, before: Forecast, after: Forecast, examId: string) {
  const dropped = droppedOf(after, examId)
  if (!dropped) return undefined
  const { credits: part, exam } = dropped
  const remark =
    part === exam.credits
      ? t('graduation.preview.dropped')
      : t('graduation.preview.partlyDropped', { part, credits: amountText(t, 'credits', exam.credits) })
  // Otherwise the student would not see why a dropped grade lowers the mark.
  const displaces = before.current?.dropped.some(
    (other) => other.exam.id !== examId && (droppedOf(after, other.exam.id)?.credits ?? 0) < other.credits
  )
  return displaces ? `${remark} ${t('graduation.preview.countsAgain')}` : remark
}

/** Should I refuse this grade? What the graduation figures would be if `exams` became `changed`. */
export function gradeEffect(
  t: TFunction,
  exams: readonly Exam[],
  changed: readonly RecordedExam[],
  examId: string,
  plan: Plan,
  plannedId?: string
) {
  const before = storedForecast(exams, plan)
  const after = forecastOf(changed, withoutPlanned(plan, plannedId))
  const change = (label: string, textOf: (forecast: Forecast) => string) => ({
    label,
    before: textOf(before),
    after: textOf(after)
  })

  return {
    more: [
      change(t('graduation.start'), ({ current }) => figureText(t, current?.start)),
      after.needed
        ? change(t('graduation.neededFor', { goal: pointsText(t, plan.goal) }), ({ needed }) =>
            neededText(t, needed)
          )
        : change(t('graduation.final'), finalRangeText)
    ],
    remark: droppedRemark(t, before, after, examId)
  }
}
