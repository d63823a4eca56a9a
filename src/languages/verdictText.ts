// The words for a forecast's verdict, which the page, Home's card and the form's preview share.
import type { TFunction } from 'i18next'
import type { Forecast } from '@/domain/graduation/forecast'
import type { Mark } from '@/domain/graduation/mark'
import { countsExams, type CourseRules, needsEqualGrades, type Plan } from '@/domain/graduation/plan'
import type { Verdict } from '@/domain/graduation/verdict'
import { decimalText } from './figures'
import { amountText, finalText, pointsText } from './graduationText'

const markText = (t: TFunction, mark: Mark) => (mark.lodePossible ? t('verdict.markLode') : finalText(mark))

/** An average is no promise where equal grades are assumed, so that has words of its own. */
function wordingOf({ kind }: Verdict, rules: CourseRules) {
  if (!needsEqualGrades(rules)) return kind
  return kind === 'average' ? 'each' : kind === 'safe' ? 'each18' : kind
}

function wordsOf(t: TFunction, { goal, average, pointsShort, mark }: Verdict) {
  return {
    goal: pointsText(t, goal),
    aim: goal === 'lode' ? t('verdict.aimLode') : t('verdict.aim', { goal }),
    average: decimalText(t, average),
    points: t('verdict.points', { count: pointsShort }),
    morePoints: t('verdict.morePoints', { count: pointsShort }),
    mark: markText(t, mark)
  }
}

/** The verdict as a figure: the average needed, the points short, or the final mark. */
export function verdictFigure(t: TFunction, verdict: Verdict, rules: CourseRules) {
  const words = wordsOf(t, verdict)
  const isOver = verdict.kind === 'met' || verdict.kind === 'missed'
  return {
    label: t(`verdict.label.${wordingOf(verdict, rules)}`, words),
    text: isOver
      ? finalText(verdict.mark)
      : verdict.average === null
        ? String(verdict.pointsShort)
        : words.average
  }
}

/** In a few words, to stand before or after an arrow. */
export const verdictBrief = (t: TFunction, verdict: Verdict, rules: CourseRules) =>
  t(`verdict.brief.${wordingOf(verdict, rules)}`, wordsOf(t, verdict))

function openText(t: TFunction, { open, credits }: Forecast, rules: CourseRules) {
  const amount = amountText(t, 'credits', open?.credits ?? 0)
  if (!open || !countsExams(rules)) return amount
  const exams = amountText(t, 'exams', open.count)
  return t(credits.rest > 0 ? 'verdict.aboutExams' : 'verdict.inExams', { amount, exams })
}

function plainSentence(t: TFunction, forecast: Forecast, { rules }: Plan) {
  const { verdict, open, final } = forecast
  if (verdict)
    return t(`verdict.sentence.${wordingOf(verdict, rules)}`, {
      ...wordsOf(t, verdict),
      open: openText(t, forecast, rules)
    })
  if (open)
    return t('verdict.range', { low: markText(t, open.withAll18), high: markText(t, open.withAllLode) })
  return final ? t('verdict.final', { mark: markText(t, final) }) : t('verdict.empty')
}

/** The answer to "what will I graduate with, and what do I need?", with what it takes for granted. */
export const forecastSentence = (t: TFunction, forecast: Forecast, plan: Plan) =>
  [plainSentence(t, forecast, plan), ...assumptionsOf(t, forecast, plan)].join(' ')

/** What a forecast leaves out or takes for granted. */
export function assumptionsOf(t: TFunction, { credits, open, final }: Forecast, plan: Plan) {
  if (!open && !final) return []
  return [
    credits.required === null && t('verdict.assumes.listed'),
    plan.planned.some(({ graded, grade }) => graded && grade !== null) && t('verdict.assumes.expected'),
    plan.thesisPoints === 0 && t('verdict.assumes.noThesis'),
    plan.ungradedCredits === null && credits.rest > 0 && t('verdict.assumes.allGraded')
  ].flatMap((text) => text || [])
}

/** Stands with the figure itself, which is wrong for as long as the plan holds too much. */
export const surplusText = (t: TFunction, { credits: { surplus, required } }: Forecast) =>
  surplus > 0 ? t('verdict.surplus', { count: surplus, required }) : undefined

const isCertain = ({ kind }: Verdict, rules: CourseRules) =>
  kind === 'met' || (kind === 'safe' && !needsEqualGrades(rules))

const isLost = ({ kind }: Verdict) => kind === 'short' || kind === 'missed'

/** Says plainly when a result decides the goal. */
export function turningPoint(t: TFunction, before: Verdict, after: Verdict, rules: CourseRules) {
  const words = wordsOf(t, after)
  if (isLost(after) && !isLost(before)) return t('verdict.turn.ends', words)
  if (after.kind === 'lodi' && before.pointsShort === 0) return t('verdict.turn.lodi', words)
  if (!isCertain(after, rules) || isCertain(before, rules)) return undefined
  return t(after.goal === 'lode' ? 'verdict.turn.allowsLode' : 'verdict.turn.secures', words)
}
