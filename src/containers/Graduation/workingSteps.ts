import type { TFunction } from 'i18next'
import { GRADE_RANGE } from '@/domain/exams/exam'
import { DEGREE_SCALE, type Hundredths } from '@/domain/exams/statistics'
import type { CourseRules } from '@/domain/graduation/courseRules'
import { type Exact, toHundredths } from '@/domain/graduation/exact'
import type { Mark } from '@/domain/graduation/mark'
import type { Plan } from '@/domain/graduation/plan'
import type { Dropped } from '@/domain/graduation/pool'
import { typedText } from '@/languages/figures'
import { joinSentences } from '@/languages/sentence'
import type { Figure } from './figures'

export type Step = { label: string; lines: string[] }

type NameOf = (id: string | null) => string

type Context = { plan: Plan; nameOf: NameOf }

const step = (label: string, ...lines: string[]): Step => ({ label, lines })
const shortText = (t: TFunction, value: Hundredths) => typedText(t, value / 100)

/** It gives four decimals, so that 104.497 is not seen as 104.50 and then rounded down. */
function exactText(t: TFunction, { tenThousandths, cut }: Exact) {
  if (!cut) return typedText(t, tenThousandths / 10_000)
  // Its last digit stands in for the dots, and keeps the zeros before it.
  return `${typedText(t, (10 * tenThousandths + 5) / 100_000).slice(0, -1)}…`
}

function droppedText(t: TFunction, { exam, credits }: Dropped, nameOf: NameOf) {
  const whole = t('common.credits', { count: exam.credits })
  return t('graduation.working.droppedExam', {
    name: nameOf(exam.id),
    grade: shortText(t, exam.value),
    credits:
      credits < exam.credits ? t('graduation.working.partOf', { part: credits, credits: whole }) : whole
  })
}

function meanSteps(t: TFunction, mark: Mark, rules: CourseRules, nameOf: NameOf) {
  const steps: Step[] = []
  if (mark.lodeCount > 0) {
    const worth = { count: mark.lodeCount, value: typedText(t, rules.lodeValue) }
    steps.push(step(t('graduation.working.lodi'), t('graduation.working.lodeValue', worth)))
  }
  if (rules.dropCount > 0) {
    const lines = mark.dropped.map((dropped) => droppedText(t, dropped, nameOf))
    if (lines.length === 0) lines.push(t('graduation.working.noneDropped'))
    steps.push(step(t('graduation.working.dropped'), ...lines))
  }
  const division = `${shortText(t, mark.sum)} ÷ ${mark.weight} = ${exactText(t, mark.mean)}`
  return [...steps, step(t(`graduation.working.sum.${rules.mean}`), division)]
}

function startSteps(t: TFunction, mark: Mark, { multiplier, offset, pointsPerLode, rounding }: CourseRules) {
  const factor = multiplier === null ? `${DEGREE_SCALE} ÷ ${GRADE_RANGE.max}` : typedText(t, multiplier)
  const added = offset === 0 ? '' : ` ${offset < 0 ? '−' : '+'} ${typedText(t, Math.abs(offset))}`
  const converted = exactText(t, mark.converted)
  const steps = [
    step(t('graduation.working.converted'), `${exactText(t, mark.mean)} × ${factor}${added} = ${converted}`)
  ]

  const earned = mark.lodeCount * toHundredths(pointsPerLode)
  if (earned > 0) {
    const sum = `${mark.lodeCount} × ${typedText(t, pointsPerLode)} = ${shortText(t, earned)}`
    const points = shortText(t, mark.lodePoints)
    steps.push(
      step(
        t('graduation.working.lodePoints'),
        earned > mark.lodePoints ? t('graduation.working.capped', { sum, cap: points }) : sum,
        `${converted} + ${points} = ${exactText(t, mark.unroundedStart)}`
      )
    )
  }
  if (rounding !== 'none')
    steps.push(step(t(`graduation.working.rounded.${rounding}`), exactText(t, mark.start)))
  return steps
}

function finalSteps(t: TFunction, mark: Mark, { thesisPoints, bonusPoints }: Plan) {
  const terms = [exactText(t, mark.start), typedText(t, thesisPoints ?? 0), typedText(t, bonusPoints)]
  return [
    step(t('graduation.working.total'), `${terms.join(' + ')} = ${exactText(t, mark.unroundedTotal)}`),
    step(t('graduation.working.final'), String(mark.final))
  ]
}

export function workingOf(t: TFunction, { name, openGrade }: Figure, mark: Mark, { plan, nameOf }: Context) {
  const steps = meanSteps(t, mark, plan.rules, nameOf)
  if (name !== 'mean') steps.push(...startSteps(t, mark, plan.rules))
  if (name === 'mean' || name === 'start')
    return { intro: t('graduation.working.recorded'), steps, note: t('graduation.working.shown') }

  const intro = joinSentences(
    t('graduation.working.recorded'),
    openGrade && t('graduation.working.open', { grade: openGrade })
  )
  const note = joinSentences(
    mark.final === DEGREE_SCALE &&
      t('graduation.working.threshold', { threshold: plan.rules.lodeThreshold, total: mark.total }),
    name === 'needed' && plan.rules.dropCount > 0 && t('graduation.working.needed')
  )
  return { intro, steps: [...steps, ...finalSteps(t, mark, plan)], note }
}
