import type { TFunction } from 'i18next'
import { type Progress, standingOf } from '@/domain/deadlines/progress'
import type { Consequence, GradeEffect, Occasion } from '@/domain/saving/gradeEffect'
import { deadlineTitle } from './deadlineText'
import { decimalText } from './figures'
import { fullSentence } from './sentence'
import { assumptionText, pointerText, verdictClause, verdictWords } from './verdictText'

function deadlineClause(t: TFunction, progress: Progress) {
  const standing = standingOf(progress)
  const wording = standing === 'uncovered' && progress.daysLeft < 0 ? 'missed' : standing
  return t(`effect.deadline.${wording}`, { name: deadlineTitle(t, progress.deadline) })
}

function consequenceClause(t: TFunction, consequence: Consequence, effect: GradeEffect, isChange: boolean) {
  if (consequence.kind === 'deadline') return deadlineClause(t, consequence.progress)
  if ('after' in consequence) {
    const { kind, before, after } = consequence
    if (after === null) return t('effect.noGrades')
    return t(`effect.${kind}.${isChange && before === after ? 'stays' : 'is'}`, {
      value: decimalText(t, after)
    })
  }

  const { kind } = consequence
  const { plan } = effect
  const forecast = effect.forecast!
  const verdict = forecast.verdict!
  const clause =
    verdictClause(t, verdict, forecast, plan) + (effect.occasion === 'whatIf' ? '' : pointerText(t, verdict))
  if (kind === 'verdict') return clause
  const words = verdictWords(t, verdict, forecast, plan)
  const change = t(`effect.goal.${verdict.goal === 'lode' ? 'lode' : 'mark'}.${kind}`, words)
  if (kind === 'keeps' || kind === 'risks') return `${change}: ${clause}`
  return `${change}: ${t(`effect.reason.${forecast.open ? kind : 'final'}`, words)}${assumptionText(t, forecast, plan)}`
}

/** Without an `occasion`, the sentences describe the record as it stands. */
export const effectSentences = (t: TFunction, effect: GradeEffect, occasion?: Occasion) =>
  effect.consequences.map((consequence, index) =>
    fullSentence(
      consequenceClause(t, consequence, effect, !!occasion),
      occasion && t(`effect.prefix.${index === 0 ? occasion : 'second'}`)
    )
  )
