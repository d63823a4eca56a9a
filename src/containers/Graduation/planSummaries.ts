import type { TFunction } from 'i18next'
import { type CourseRules, ownRules } from '@/domain/graduation/courseRules'
import type { Plan } from '@/domain/graduation/plan'
import { typedText } from '@/languages/figures'
import { pointsText, sizeText } from '@/languages/graduationText'
import { capitalize, joinDetails } from '@/languages/sentence'

const ANSWERS = ['thesisPoints', 'bonusPoints', 'ungradedTotal'] as const

export const answersSummary = (t: TFunction, plan: Plan) =>
  ANSWERS.filter((field) => (field === 'bonusPoints' ? plan[field] > 0 : plan[field] !== null))
    .map((field) => t(`graduation.answers.${field}`, { value: pointsText(t, plan[field]) }))
    .join(' · ')

export const plannedSummary = (t: TFunction, { planned }: Plan) =>
  planned.length === 0 ? t('planned.none') : sizeText(t, planned)

function ruleText(t: TFunction, rule: keyof CourseRules, rules: CourseRules) {
  if (rule === 'mean') return t('rules.summary.mean')
  if (rule === 'rounding') return t(`rules.summary.rounding.${rules.rounding === 'up' ? 'up' : 'nearest'}`)
  if (rule === 'dropUnit' || rule === 'dropCount')
    return t('rules.summary.dropCount', { amount: t(`common.${rules.dropUnit}`, { count: rules.dropCount }) })
  return t(`rules.summary.${rule}`, { value: typedText(t, rules[rule]) })
}

export const rulesSummary = (t: TFunction, { rules }: Plan) =>
  capitalize(joinDetails(...ownRules(rules).map((rule) => ruleText(t, rule, rules)))) || t('rules.standard')
