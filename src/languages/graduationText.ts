import type { TFunction } from 'i18next'
import type { Exam } from '@/domain/exams/exam'
import { ungradedExams } from '@/domain/graduation/degreeCredits'
import { type Exact, nearestHundredths } from '@/domain/graduation/exact'
import { GOAL_RANGE, type Plan, type PlanPoints } from '@/domain/graduation/plan'
import { creditsOf } from '@/domain/planned/plannedExam'
import { decimalText, typedText } from './figures'
import { firstNames, joinDetails, joinSentences } from './sentence'

export const figureText = (t: TFunction, value: Exact | undefined) =>
  decimalText(t, value ? nearestHundredths(value) : null)

export const pointsText = (t: TFunction, value: PlanPoints['goal']) =>
  value === 'lode' ? `${GOAL_RANGE.max}L` : typedText(t, value)

export const sizeText = (t: TFunction, exams: readonly { credits: number }[]) =>
  joinDetails(t('common.exams', { count: exams.length }), t('common.credits', { count: creditsOf(exams) }))

export function ungradedText(t: TFunction, exams: readonly Exam[], { planned, ungradedTotal }: Plan) {
  const using = ungradedExams(exams, planned)
  const names = firstNames(using.map(({ name, credits }) => `${name} (${credits})`))
  const left = ungradedTotal === null ? null : ungradedTotal - creditsOf(using)
  return joinSentences(
    left === null && t('graduation.ungraded.hint'),
    using.length > 0 && t('graduation.ungraded.used', { names }),
    left !== null &&
      t(left < 0 ? 'graduation.ungraded.over' : 'graduation.ungraded.left', { count: Math.abs(left) })
  )
}
