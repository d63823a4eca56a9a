import { GRADE_RANGE } from '@/domain/exams/exam'
import { DEGREE_SCALE, type Hundredths } from '@/domain/exams/statistics'
import { type Exact, toHundredths } from '@/domain/graduation/exact'
import type { Mark } from '@/domain/graduation/mark'
import type { CourseRules, Plan } from '@/domain/graduation/plan'
import type { Dropped } from '@/domain/graduation/pool'
import { typedText } from '@/languages/figures'
import { amountText } from '@/languages/graduationText'
import { i18n } from '@/languages/i18n'
import type { Figure } from './figures'

export type Step = { label: string; lines: string[] }

type NameOf = (id: string) => string | undefined

const { t } = i18n
const step = (label: string, ...lines: string[]): Step => ({ label, lines })
const shortText = (value: Hundredths) => typedText(value / 100)

/** Four decimals, so that 104.497 is not seen as 104.50 and then rounded down. */
function exactText({ tenThousandths, cut }: Exact) {
  if (!cut) return typedText(tenThousandths / 10_000)
  // Its last digit stands in for the dots, and keeps the zeros before it.
  return `${typedText((10 * tenThousandths + 5) / 100_000).slice(0, -1)}…`
}

function droppedText({ exam, credits }: Dropped, nameOf: NameOf) {
  const whole = amountText('credits', exam.credits)
  return t('graduation.working.droppedExam', {
    name: nameOf(exam.id),
    grade: shortText(exam.value),
    credits:
      credits < exam.credits ? t('graduation.working.partOf', { part: credits, credits: whole }) : whole
  })
}

function meanSteps(mark: Mark, rules: CourseRules, nameOf: NameOf) {
  const steps: Step[] = []
  if (mark.lodeCount > 0) {
    const worth = { count: mark.lodeCount, value: typedText(rules.lodeValue) }
    steps.push(step(t('graduation.working.lodi'), t('graduation.working.lodeValue', worth)))
  }
  if (rules.dropCount > 0) {
    const lines = mark.dropped.map((dropped) => droppedText(dropped, nameOf))
    if (lines.length === 0) lines.push(t('graduation.working.noneDropped'))
    steps.push(step(t('graduation.working.dropped'), ...lines))
  }
  const division = `${shortText(mark.sum)} ÷ ${mark.weight} = ${exactText(mark.mean)}`
  return [...steps, step(t(`graduation.working.sum.${rules.mean}`), division)]
}

function startSteps(mark: Mark, { multiplier, offset, pointsPerLode, rounding }: CourseRules) {
  const factor = multiplier === null ? `${DEGREE_SCALE} ÷ ${GRADE_RANGE.max}` : typedText(multiplier)
  const added = offset === 0 ? '' : ` ${offset < 0 ? '−' : '+'} ${typedText(Math.abs(offset))}`
  const converted = exactText(mark.converted)
  const steps = [
    step(t('graduation.working.converted'), `${exactText(mark.mean)} × ${factor}${added} = ${converted}`)
  ]

  const earned = mark.lodeCount * toHundredths(pointsPerLode)
  if (earned > 0) {
    const sum = `${mark.lodeCount} × ${typedText(pointsPerLode)} = ${shortText(earned)}`
    const points = shortText(mark.lodePoints)
    steps.push(
      step(
        t('graduation.working.lodePoints'),
        earned > mark.lodePoints ? t('graduation.working.capped', { sum, cap: points }) : sum,
        `${converted} + ${points} = ${exactText(mark.unroundedStart)}`
      )
    )
  }
  if (rounding !== 'none')
    steps.push(step(t(`graduation.working.rounded.${rounding}`), exactText(mark.start)))
  return steps
}

function finalSteps(mark: Mark, { thesisPoints, bonusPoints }: Plan) {
  const terms = [exactText(mark.start), typedText(thesisPoints), typedText(bonusPoints)]
  return [
    step(t('graduation.working.total'), `${terms.join(' + ')} = ${exactText(mark.unroundedTotal)}`),
    step(t('graduation.working.final'), String(mark.final))
  ]
}

/** Each step from the grades to a figure, with the sentences that go before and after them. */
export function workingOf({ name, openGrade }: Figure, mark: Mark, plan: Plan, nameOf: NameOf) {
  const steps = meanSteps(mark, plan.rules, nameOf)
  if (name !== 'mean') steps.push(...startSteps(mark, plan.rules))
  if (name === 'mean' || name === 'start')
    return { intro: t('graduation.working.recorded'), steps, note: t('graduation.working.shown') }

  const intro = [
    t('graduation.working.planned'),
    openGrade && t('graduation.working.open', { grade: openGrade })
  ]
  const notes = [
    mark.final === DEGREE_SCALE &&
      t('graduation.working.threshold', { threshold: plan.rules.lodeThreshold, total: mark.total }),
    name === 'needed' && t('graduation.working.needed')
  ]
  return {
    intro: intro.filter(Boolean).join(' '),
    steps: [...steps, ...finalSteps(mark, plan)],
    note: notes.filter(Boolean).join(' ')
  }
}
