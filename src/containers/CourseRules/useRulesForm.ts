import type { TFunction } from 'i18next'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { changedFields } from '@/domain/changes'
import { DECIMAL_PLACES, DROP_RANGES, RULE_RANGES, STANDARD_RULES } from '@/domain/graduation/plan'
import { type RulesDraft, rulesDraftOf, validateRules } from '@/domain/graduation/rulesDraft'
import type { ErrorCode } from '@/domain/validation'
import { useDraftForm } from '@/hooks/useDraftForm'
import { typedText } from '@/languages/figures'
import { currentRecord, record } from '@/store/record'

export function ruleErrorText(
  t: TFunction,
  field: keyof RulesDraft,
  code: ErrorCode,
  draft: RulesDraft
): string {
  switch (field) {
    case 'mean':
    case 'dropUnit':
    case 'rounding':
      return t('form.errors.choice')
    case 'dropCount':
      return code === 'contradictory'
        ? t('rules.errors.credits')
        : t('rules.errors.whole', DROP_RANGES[draft.dropUnit])
    case 'lodeThreshold':
      return t('rules.errors.whole', RULE_RANGES[field])
    default:
      return code === 'tooLong'
        ? t('rules.errors.places', { places: DECIMAL_PLACES[field === 'multiplier' ? field : 'usual'] })
        : t('rules.errors.decimal', RULE_RANGES[field])
  }
}

export function useRulesForm() {
  const { t } = useTranslation()
  const [original] = useState(() => currentRecord().plan.rules)
  const [initial] = useState(() => rulesDraftOf(original, (value) => typedText(t, value)))
  const form = useDraftForm({
    initial,
    validate: validateRules,
    errorText: ruleErrorText
  })

  const save = (afterwards: () => void) =>
    form.submit(async (rules) => {
      const change = record.saveRules(changedFields(original, rules, ['dropUnit', 'dropCount']))
      if (await withErrorToast(change, t('rules.saved'))) afterwards()
    })

  return {
    form,
    save,
    reset: () => form.change(rulesDraftOf(STANDARD_RULES, (value) => typedText(t, value)))
  }
}

export type RulesForm = ReturnType<typeof useRulesForm>['form']
