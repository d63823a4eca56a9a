// Graduation, Home and the card of a grade's effect all word the verdict here.
import type { TFunction } from 'i18next'
import { GRADE_RANGE, gradeText } from '@/domain/exams/exam'
import { countsExams, type CourseRules, dropsWholeExams } from '@/domain/graduation/courseRules'
import type { DegreeCredits } from '@/domain/graduation/degreeCredits'
import type { Forecast } from '@/domain/graduation/forecast'
import type { Plan } from '@/domain/graduation/plan'
import type { Verdict } from '@/domain/graduation/verdict'
import { decimalText } from './figures'
import { pointsText } from './graduationText'
import { fullSentence, markedFigure } from './sentence'

/** Names the open exams: "in Reti", or "in the 63 credits left". */
function whereText(t: TFunction, { open, credits }: Forecast, rules: CourseRules) {
  if (!open) return ''
  if (open.onlyName !== undefined) return t('verdict.where.exam', { name: open.onlyName })
  const exams = t(credits.rest > 0 ? 'verdict.aboutExams' : 'common.exams', { count: open.count })
  if (dropsWholeExams(rules))
    return t('verdict.where.each', { exams, credits: t('common.credits', { count: open.credits }) })
  const where = t('verdict.where.credits', { count: open.credits })
  return countsExams(rules) ? `${where} (${exams})` : where
}

export function verdictWords(t: TFunction, verdict: Verdict, forecast: Forecast, { rules }: Plan) {
  const { goal, pointsShort, wholeGrade } = verdict
  const { final, lodePossible } = wholeGrade?.mark ?? verdict.mark
  return {
    goal: pointsText(t, goal),
    aim: goal === 'lode' ? t('verdict.aimLode') : t('verdict.aim', { goal }),
    where: whereText(t, forecast, rules),
    points: t('verdict.points', { count: pointsShort }),
    mark: final,
    lode: lodePossible ? ` (${t('graduation.lodePossible')})` : ''
  }
}

/** Chooses the words that are true of a verdict under these rules, and the figure that they give. */
function wordingOf(
  t: TFunction,
  { kind, average, wholeGrade, pointsShort, mark }: Verdict,
  rules: CourseRules
) {
  if (wholeGrade) {
    const figure = gradeText(wholeGrade.grade, wholeGrade.lode)
    if (dropsWholeExams(rules)) return ['gives', figure] as const
    return [wholeGrade.grade === GRADE_RANGE.min ? 'safe' : 'grade', figure] as const
  }
  // Dropped credits and lode points can make up for a lower average, so there it is enough but not needed.
  if (kind === 'average')
    return [
      rules.dropCount > 0 || rules.pointsPerLode > 0 ? 'enough' : kind,
      decimalText(t, average)
    ] as const
  if (kind === 'safe') return [kind, decimalText(t, average)] as const
  if (kind === 'met' || kind === 'missed') return [kind, String(mark.final)] as const
  return [dropsWholeExams(rules) ? 'givesShort' : kind, String(pointsShort)] as const
}

/** Returns what a clause about the forecast takes for granted, to stand at its end. */
export function assumptionText(t: TFunction, { credits }: Forecast, plan: Plan) {
  if (credits.required === null) return t('verdict.assumes.listed')
  return plan.ungradedTotal === null && credits.rest > 0 ? t('verdict.assumes.allGraded') : ''
}

export function verdictClause(t: TFunction, verdict: Verdict, forecast: Forecast, plan: Plan) {
  const [wording, figure] = wordingOf(t, verdict, plan.rules)
  const words = {
    ...verdictWords(t, verdict, forecast, plan),
    figure: markedFigure(figure),
    count: verdict.pointsShort
  }
  return t(`verdict.clause.${wording}`, words) + assumptionText(t, forecast, plan)
}

/** A grade in each exam says nothing of unequal ones, so outside What if such a clause points there. */
export const pointerText = (t: TFunction, { wholeGrade }: Verdict) =>
  wholeGrade?.isForOneExam === false ? t('verdict.unequal') : ''

export const verdictSentence = (t: TFunction, forecast: Forecast, plan: Plan) =>
  forecast.verdict
    ? fullSentence(verdictClause(t, forecast.verdict, forecast, plan) + pointerText(t, forecast.verdict))
    : t('verdict.empty')

/** It stands with the verdict, which may be wrong for as long as the credits do not add up. */
export function creditsWarning(t: TFunction, { surplus, required, ungradedExcess }: DegreeCredits) {
  if (surplus > 0) return t('verdict.surplus', { count: surplus, required })
  return ungradedExcess > 0 ? t('verdict.ungradedExcess', { count: ungradedExcess }) : undefined
}
