import type { TFunction } from 'i18next'
import { DECIMAL_PLACES, DROP_RANGES, RULE_RANGES } from '@/domain/graduation/courseRules'
import type { RulesDraft } from '@/domain/graduation/rulesDraft'
import type { ErrorCode } from '@/domain/validation'

export function ruleErrorText(t: TFunction, field: keyof RulesDraft, code: ErrorCode, draft: RulesDraft) {
  if (field === 'mean' || field === 'dropUnit' || field === 'rounding') return t('form.errors.choice')
  if (code === 'contradictory') return t('rules.errors.credits')
  if (field === 'dropCount') return t('rules.errors.whole', DROP_RANGES[draft.dropUnit])
  if (field === 'lodeThreshold') return t('rules.errors.whole', RULE_RANGES[field])
  if (code !== 'tooLong') return t('rules.errors.decimal', RULE_RANGES[field])
  return t('rules.errors.places', { places: DECIMAL_PLACES[field === 'multiplier' ? field : 'usual'] })
}
