import type { TFunction } from 'i18next'
import { standingOf } from '@/domain/deadlines/progress'
import type { Consequence, GradeEffect, Occasion } from '@/domain/saving/gradeEffect'
import { deadlineTitle } from './deadlineText'
import { decimalText } from './figures'
import { fullSentence, type Sentence, sentenceOf } from './sentence'
import { assumptionText, verdictClause, verdictWords, withPointer } from './verdictText'

function consequenceClause(
  t: TFunction,
  consequence: Consequence,
  { forecast, plan, occasion }: GradeEffect
): Sentence {
  switch (consequence.kind) {
    case 'deadline': {
      const { progress } = consequence
      const name = deadlineTitle(t, progress.deadline)
      const standing = standingOf(progress)
      return sentenceOf(
        t(`effect.deadline.${standing === 'uncovered' && progress.daysLeft < 0 ? 'missed' : standing}`, {
          name
        })
      )
    }
    case 'base':
    case 'start': {
      const { kind, before, after } = consequence
      if (after === null) return sentenceOf(t('effect.noGrades'))
      return sentenceOf(
        t(`effect.${kind}.${before === after ? 'stays' : 'is'}`, { value: decimalText(t, after) })
      )
    }
  }

  const verdict = forecast!.verdict!
  const { kind } = consequence
  const plain = verdictClause(t, verdict, forecast!, plan)
  const clause = occasion === 'whatIf' ? plain : withPointer(t, plain, forecast!)
  if (kind === 'verdict') return clause
  const goal = verdict.goal === 'lode' ? 'lode' : 'mark'
  const words = verdictWords(t, verdict, forecast!, plan)
  const change = t(`effect.goal.${goal}.${kind}`, words)
  if (kind === 'keeps' || kind === 'risks') return { ...clause, lead: `${change}: ${clause.lead}` }
  const reason = t(`effect.reason.${forecast!.open ? kind : 'final'}`, words)
  return sentenceOf(`${change}: ${reason}${assumptionText(t, forecast!, plan)}`)
}

/** Without an `occasion`, the sentences describe the record as it stands. */
export const effectSentences = (t: TFunction, effect: GradeEffect, occasion?: Occasion) =>
  effect.consequences.map((consequence, index) =>
    fullSentence(
      consequenceClause(t, consequence, effect),
      occasion && t(index === 0 ? `effect.prefix.${occasion}` : 'effect.prefix.second')
    )
  )
