import type { TFunction } from 'i18next'
import type { FigureChange } from '@/containers/shared/exams/StatChange'
import { statsOf } from '@/domain/exams/statistics'
import { type Forecast, forecastOf, type RecordedExam } from '@/domain/graduation/forecast'
import { planAfterPass } from '@/domain/graduation/passing'
import { leadingStats, type Plan, type PlannedExam } from '@/domain/graduation/plan'
import { statText } from '@/languages/figures'
import { amountText, figureText, finalRangeText, pointsText } from '@/languages/graduationText'
import {
  assumptionsOf,
  surplusText,
  turningPoint,
  verdictBrief,
  verdictFigure
} from '@/languages/verdictText'

const droppedOf = ({ current }: Forecast, id: string | null) =>
  current?.dropped.find(({ exam }) => exam.id === id)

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

function outcomeChange(t: TFunction, before: Forecast, after: Forecast, { rules }: Plan): FigureChange {
  const [was, is] = [before.verdict, after.verdict]
  if (!is)
    return { label: t('graduation.final'), before: finalRangeText(before), after: finalRangeText(after) }
  if (was?.kind === 'average' && is.kind === 'average') {
    const { label, text } = verdictFigure(t, is, rules)
    return { label, before: verdictFigure(t, was, rules).text, after: text }
  }
  return {
    label: t('graduation.preview.goal', { goal: pointsText(t, is.goal) }),
    before: was ? verdictBrief(t, was, rules) : finalRangeText(before),
    after: verdictBrief(t, is, rules)
  }
}

/** The grade that the student had guessed is about to be known, so it is no part of "before". */
const withoutGuess = (plan: Plan, passed?: PlannedExam): Plan => ({
  ...plan,
  planned: plan.planned.map((exam) => (exam === passed ? { ...exam, grade: null, lode: false } : exam))
})

type Saving = {
  exams: readonly RecordedExam[]
  /** The exams once this one is saved, and this one among them. */
  changed: readonly RecordedExam[]
  saved: Pick<RecordedExam, 'id' | 'credits'>
  plan: Plan
  passed?: PlannedExam
  requiredCredits: number | null
}

/** Should I refuse this grade? What saving would do to the graduation figures. */
export function gradeEffect(t: TFunction, { exams, changed, saved, plan, passed, requiredCredits }: Saving) {
  const planAfter = planAfterPass(plan, passed, saved.credits)
  const before = forecastOf(exams, withoutGuess(plan, passed), requiredCredits)
  const after = forecastOf(changed, planAfter, requiredCredits)

  const start = {
    label: t('graduation.start'),
    before: figureText(t, before.current?.start),
    after: figureText(t, after.current?.start)
  }
  const baseOf = (record: readonly RecordedExam[]) => statText(t, statsOf(record), leadingStats(plan).base)
  const isBase = start.before === baseOf(exams) && start.after === baseOf(changed)
  const remarks = [
    droppedRemark(t, before, after, saved.id),
    surplusText(t, after),
    ...assumptionsOf(t, after, planAfter)
  ]
  return {
    headline:
      before.verdict && after.verdict
        ? turningPoint(t, before.verdict, after.verdict, plan.rules)
        : undefined,
    more: [...(isBase ? [] : [start]), outcomeChange(t, before, after, plan)],
    remark: remarks.filter(Boolean).join(' ')
  }
}
