import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { FormBody } from '@/components/form/FormBody'
import { ActionBar } from '@/components/layout/ActionBar'
import { LeaveConfirmation } from '@/components/overlays/LeaveConfirmation'
import { ownRules } from '@/domain/graduation/plan'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { currentRecord } from '@/store/record'
import { colors, useTextWidth } from '@/theme'
import { CommonQuestions, RARE_RULES, RareQuestions } from './components/RuleQuestions'
import { RulesEffect } from './components/RulesEffect'
import { useRulesForm } from './useRulesForm'

const usesRareRules = () => ownRules(currentRecord().plan.rules).some((rule) => RARE_RULES.includes(rule))

export function CourseRulesForm({ onSaved }: { onSaved: () => void }) {
  const { t } = useTranslation()
  const { form, save, reset } = useRulesForm()
  const guard = useLeaveGuard(form.dirty)
  const flexBasis = useTextWidth(150)
  // They never fold up again, where a value or its error could go unseen.
  const [unfolded, setUnfolded] = useState(usesRareRules)

  return (
    <View style={styles.page}>
      <FormBody focus={form.focus}>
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
            onPress={() => setUnfolded(true)}
          />
        )}
        <Button testID="reset-rules" look="bare" label={t('rules.reset')} onPress={reset} />
      </FormBody>
      <ActionBar>
        <View style={[styles.effect, { flexBasis }]}>
          <RulesEffect draft={form.draft} />
        </View>
        <Button
          testID="save-rules"
          label={t('common.save')}
          onPress={() => save(() => guard.bypass(onSaved))}
          style={styles.save}
        />
      </ActionBar>
      <LeaveConfirmation {...guard} save={save} />
    </View>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  effect: { flexGrow: 3, flexShrink: 1 },
  save: { flexGrow: 1, alignSelf: 'center' }
})
