import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { Form, SAVE_GROWTH } from '@/components/form/Form'
import { Cell } from '@/components/layout/Boxes'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { changedFields } from '@/domain/changes'
import { type CourseRules, ownRules, STANDARD_RULES } from '@/domain/graduation/courseRules'
import { rulesDraftOf, validateRules } from '@/domain/graduation/rulesDraft'
import { useDraftForm } from '@/hooks/useDraftForm'
import { typedText } from '@/languages/figures'
import { currentRecord, record } from '@/store/record'
import { CommonQuestions, RARE_RULES, RareQuestions } from './components/RuleQuestions'
import { RulesEffect } from './components/RulesEffect'
import { ruleErrorText } from './ruleErrorText'

export function CourseRulesForm() {
  const { t } = useTranslation()
  const [original] = useState(currentRecord().plan.rules)
  const draftOf = (rules: CourseRules) => rulesDraftOf(rules, (value) => typedText(t, value))
  const form = useDraftForm({
    initial: draftOf(original),
    validate: validateRules,
    errorText: ruleErrorText,
    store: (rules) =>
      withErrorToast(
        record.saveRules(changedFields(original, rules, ['dropUnit', 'dropCount'])),
        t('rules.saved')
      )
  })
  // They never fold up again, where a value or its error could go unseen.
  const [unfolded, setUnfolded] = useState(ownRules(original).some((rule) => RARE_RULES.includes(rule)))
  const unfold = () => setUnfolded(true)
  const reset = () => form.change(draftOf(STANDARD_RULES))
  const effect = (
    <Cell width={150} style={{ flexGrow: 3 * SAVE_GROWTH }}>
      <RulesEffect draft={form.draft} />
    </Cell>
  )

  return (
    <Form {...form} saveID="save-rules" beforeSave={effect}>
      <AppText color="textSecondary">{t('rules.intro')}</AppText>
      <CommonQuestions form={form} />
      {unfolded ? (
        <RareQuestions form={form} />
      ) : (
        <Button
          testID="more-rules"
          look="tinted"
          icon="chevron-down"
          label={t('rules.more')}
          onPress={unfold}
        />
      )}
      <Button testID="reset-rules" look="bare" label={t('rules.reset')} onPress={reset} />
    </Form>
  )
}
