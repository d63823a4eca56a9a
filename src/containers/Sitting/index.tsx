import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { DateField } from '@/components/form/DateField'
import { Field } from '@/components/form/Field'
import { FormBody } from '@/components/form/FormBody'
import { OptionalDateField } from '@/components/form/OptionalDateField'
import { RadioGroup } from '@/components/form/RadioGroup'
import { RangeInput } from '@/components/form/RangeInput'
import { ActionBar } from '@/components/layout/ActionBar'
import { surfaces } from '@/components/layout/surfaces'
import { LeaveConfirmation } from '@/components/overlays/LeaveConfirmation'
import { PlannedSummary } from '@/containers/shared/exams/ExamSummary'
import { latestDayFrom, noonOf } from '@/domain/calendarDay'
import { GRADE_RANGE } from '@/domain/exams/exam'
import type { PlannedExam } from '@/domain/graduation/plan'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useToday } from '@/hooks/useToday'
import { useSittingForm } from './useSittingForm'

const OUTCOMES = ['passed', 'failed', 'refused', 'skipped'] as const

type Props = { exam: PlannedExam; onPassed: () => void; onSaved: () => void }

/** How did it go? A pass leads on to the Exam Form. Anything else keeps the exam planned, and offers a new date. */
export function Sitting({ exam, onPassed, onSaved }: Props) {
  const { t } = useTranslation()
  const latestDay = latestDayFrom(noonOf(useToday()))
  const { form, save } = useSittingForm(exam)
  const { bypass, ...guard } = useLeaveGuard(form.dirty)
  const { outcome } = form.draft
  const isAttempt = outcome === 'failed' || outcome === 'refused'
  const grade = { ...form.typed('grade'), label: t('sitting.refusedGrade') }
  const outcomes = OUTCOMES.filter((value) => value !== 'skipped' || exam.date !== null)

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
        {outcome === 'refused' && (
          <Field field="grade" label={grade.label} error={grade.error}>
            <RangeInput {...grade} range={GRADE_RANGE} autoFocus />
          </Field>
        )}
        {isAttempt && <DateField {...form.typed('date')} label={t('sitting.date')} latestDay={latestDay} />}
        {outcome && <OptionalDateField {...form.typed('next')} label={t('sitting.next')} />}
        {isAttempt && (
          <AppText font="meta" color="textSecondary">
            {t('sitting.stays')}
          </AppText>
        )}
      </FormBody>
      {outcome && (
        <ActionBar>
          <Button
            testID="save-sitting"
            label={t('common.save')}
            onPress={() => save(() => bypass(onSaved))}
            style={surfaces.growing}
          />
        </ActionBar>
      )}
      <LeaveConfirmation {...guard} />
    </>
  )
}

const styles = StyleSheet.create({
  outcome: { minWidth: '45%' }
})
