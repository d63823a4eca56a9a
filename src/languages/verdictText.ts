// Graduation, Home and the card of a grade's effect all word the verdict here.
import type { TFunction } from 'i18next'
import { GRADE_RANGE, gradeText } from '@/domain/exams/exam'
import type { DegreeCredits } from '@/domain/graduation/degreeCredits'
import type { Forecast } from '@/domain/graduation/forecast'
import { countsExams, type CourseRules, dropsWholeExams, type Plan } from '@/domain/graduation/plan'
import type { Verdict } from '@/domain/graduation/verdict'
import { decimalText } from './figures'
import { amountText, pointsText } from './graduationText'
import { FIGURE_MARK, fullSentence, sentenceOf } from './sentence'

/** Names the open exams: "in Reti", or "in the 63 credits left". */
function whereText(t: TFunction, { open, credits }: Forecast, rules: CourseRules) {
  if (!open) return ''
  if (open.onlyName !== undefined) return t('verdict.where.exam', { name: open.onlyName })
  const where = t(`verdict.where.${dropsWholeExams(rules) ? 'each' : 'credits'}`, { count: open.credits })
  const exams = amountText(t, 'exams', open.count)
  return countsExams(rules)
    ? t(credits.rest > 0 ? 'verdict.aboutExams' : 'verdict.inExams', { where, exams })
    : where
}

/** Returns the words that any clause about a verdict can use. */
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
    figure: FIGURE_MARK,
    count: verdict.pointsShort
  }
  const hint = verdict.wholeGrade?.isForOneExam === false ? t('verdict.unequal') : ''
  return sentenceOf(t(`verdict.clause.${wording}`, words) + assumptionText(t, forecast, plan) + hint, figure)
}

export const verdictSentence = (t: TFunction, forecast: Forecast, plan: Plan) =>
  forecast.verdict
    ? fullSentence(verdictClause(t, forecast.verdict, forecast, plan))
    : sentenceOf(t('verdict.empty'))

/** It stands with the verdict, which is wrong for as long as the plan holds too much. */
export const surplusText = (t: TFunction, { surplus, required }: DegreeCredits) =>
  surplus > 0 ? t('verdict.surplus', { count: surplus, required }) : undefined
