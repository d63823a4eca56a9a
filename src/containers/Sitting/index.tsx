import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { DateField } from '@/components/form/DateField'
import { FormBody } from '@/components/form/FormBody'
import { InputField } from '@/components/form/InputField'
import { OptionalDateField } from '@/components/form/OptionalDateField'
import { RadioGroup } from '@/components/form/RadioGroup'
import { ActionBar } from '@/components/layout/ActionBar'
import { surfaces } from '@/components/layout/surfaces'
import { LeaveConfirmation } from '@/components/overlays/LeaveConfirmation'
import { GradeField } from '@/containers/shared/examFields/GradeField'
import { useLatestDay } from '@/containers/shared/examFields/useExamDraft'
import { PlannedSummary } from '@/containers/shared/exams/ExamSummary'
import type { PlannedExam } from '@/domain/graduation/plan'
import { asksGrade, OUTCOMES } from '@/domain/graduation/sittingDraft'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useSittingForm } from './useSittingForm'

type Props = { exam: PlannedExam; onPassed: () => void; onSaved: () => void }

/** How did it go? A pass leads on to the Exam Form. Anything else keeps the exam planned, and offers a new date. */
export function Sitting({ exam, onPassed, onSaved }: Props) {
  const { t } = useTranslation()
  const latestDay = useLatestDay()
  const { form, save } = useSittingForm(exam)
  const { bypass, ...guard } = useLeaveGuard(form.dirty)
  const { outcome } = form.draft
  const isAttempt = outcome !== null && outcome !== 'skipped'
  const outcomes = (['passed', ...OUTCOMES] as const).filter(
    (value) => value !== 'skipped' || exam.date !== null
  )
  const saveAndLeave = () => save(() => bypass(onSaved))

  return (
    <>
      <FormBody focus={form.focus}>
        <View style={surfaces.card}>
          <PlannedSummary exam={exam} />
        </View>
        <RadioGroup
          label={t('sitting.question')}
          choices={outcomes.map((value) => ({
            value,
            label: t(`sitting.outcome.${value}`),
            testID: `outcome-${value}`
          }))}
          selected={outcome}
          preventDoubleTap
          onChoose={(chosen) => (chosen === 'passed' ? bypass(onPassed) : form.set.outcome(chosen))}
          choiceStyle={styles.outcome}
        />
        {outcome === 'part' && (
          <InputField
            {...form.typed('part')}
            label={t('sitting.part')}
            placeholder={t('sitting.partPlaceholder')}
            autoCapitalize="sentences"
            next="grade"
          />
        )}
        {asksGrade(outcome) && (
          <GradeField
            key={outcome}
            {...form.typed('grade')}
            label={t(outcome === 'part' ? 'sitting.partGrade' : 'sitting.refusedGrade')}
            autoFocus={outcome === 'refused'}
            lode={form.draft.lode}
            onChangeLode={form.set.lode}
            onSubmit={saveAndLeave}
          />
        )}
        {isAttempt && <DateField {...form.typed('date')} label={t('sitting.date')} latestDay={latestDay} />}
        {outcome && (
          <OptionalDateField
            {...form.typed('next')}
            label={t('sitting.next')}
            after={isAttempt ? form.draft.date : null}
          />
        )}
        {isAttempt && (
          <AppText font="meta" color="textSecondary">
            {t(outcome === 'part' ? 'sitting.partStays' : 'sitting.stays')}
          </AppText>
        )}
      </FormBody>
      {outcome && (
        <ActionBar>
          <Button
            testID="save-sitting"
            label={t('common.save')}
            onPress={saveAndLeave}
            style={surfaces.growing}
          />
        </ActionBar>
      )}
      <LeaveConfirmation {...guard} save={save} />
    </>
  )
}

const styles = StyleSheet.create({
  outcome: { minWidth: '45%' }
})
