import type { TFunction } from 'i18next'
import type { FigureChange } from '@/containers/shared/exams/StatChange'
import { statsOf } from '@/domain/exams/statistics'
import { type Forecast, forecastOf, openQuestion, type RecordedExam } from '@/domain/graduation/forecast'
import { leadingStats, type Plan, type PlannedExam } from '@/domain/graduation/plan'
import type { Saved } from '@/domain/saving/saveExam'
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

const withoutGuesses = (plan: Plan, among: (exam: PlannedExam) => boolean = () => true): Plan => ({
  ...plan,
  planned: plan.planned.map((exam) => (among(exam) ? { ...exam, grade: null, lode: false } : exam))
})

type Saving = {
  exams: readonly RecordedExam[]
  plan: Plan
  preview: Saved
  plannedId?: string
  requiredCredits: number | null
}

/** Should I refuse this grade? What saving would do to the graduation figures. */
export function gradeEffect(t: TFunction, { exams, plan, preview, plannedId, requiredCredits }: Saving) {
  const { exams: changed, saved } = preview
  const planAfter = { ...plan, planned: preview.planned }
  // The grade that the student had guessed is about to be known.
  const before = forecastOf(
    exams,
    withoutGuesses(plan, (exam) => exam.id === plannedId),
    requiredCredits
  )
  const after = forecastOf(changed, planAfter, requiredCredits)

  const start = {
    label: t('graduation.start'),
    before: figureText(t, before.current?.start),
    after: figureText(t, after.current?.start)
  }
  const baseOf = (record: readonly RecordedExam[]) => statText(t, statsOf(record), leadingStats(plan).base)
  const isBase = start.before === baseOf(exams) && start.after === baseOf(changed)
  const startChange = isBase ? [] : [start]
  const dropped = droppedRemark(t, before, after, saved.id)
  const question = openQuestion(before, plan)
  if (question === 'credits' || question === 'thesis') return { more: startChange, remark: dropped }

  // Only what holds for the whole degree, and whatever the other exams bring, decides the goal.
  const was = forecastOf(exams, withoutGuesses(plan), requiredCredits).verdict
  const is = forecastOf(changed, withoutGuesses(planAfter), requiredCredits).verdict
  const remarks = [dropped, surplusText(t, after), ...assumptionsOf(t, after, planAfter)]
  return {
    headline: was && is && requiredCredits !== null ? turningPoint(t, was, is, plan.rules) : undefined,
    more: [...startChange, outcomeChange(t, before, after, plan)],
    remark: remarks.filter(Boolean).join(' '),
    /** Set if the exam uses up credits that were expected without a grade. */
    ungradedRemark:
      after.credits.ungraded < before.credits.ungraded
        ? t('graduation.preview.usesUngraded', { count: before.credits.ungraded })
        : undefined
  }
}
