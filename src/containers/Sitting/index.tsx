import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { DateField } from '@/components/form/DateField'
import { FormBody } from '@/components/form/FormBody'
import { InputField } from '@/components/form/InputField'
import { OptionalDateField } from '@/components/form/OptionalDateField'
import { ActionBar } from '@/components/layout/ActionBar'
import { surfaces } from '@/components/layout/surfaces'
import { LeaveConfirmation } from '@/components/overlays/LeaveConfirmation'
import { GradeField } from '@/containers/shared/examFields/GradeField'
import { useLatestDay } from '@/containers/shared/examFields/useExamDraft'
import { PlannedSummary } from '@/containers/shared/exams/ExamSummary'
import type { PlannedExam } from '@/domain/planned/plannedExam'
import { asksGrade, type Outcome } from '@/domain/planned/sittingDraft'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { RefusedGrade } from './RefusedGrade'
import { useSittingForm } from './useSittingForm'

type Props = { exam: PlannedExam; outcome: Outcome; onSaved: () => void }

/** Notes a sitting that did not pass the exam, which stays to take with any new date. */
export function Sitting({ exam, outcome, onSaved }: Props) {
  const { t } = useTranslation()
  const latestDay = useLatestDay()
  const { form, save } = useSittingForm(exam, outcome)
  // The answer itself is unsaved, even before any field is edited.
  const { bypass, ...guard } = useLeaveGuard(true)
  const isAttempt = outcome !== 'skipped'
  const saveAndLeave = () => save(() => bypass(onSaved))

  return (
    <>
      <FormBody focus={form.focus}>
        <View style={surfaces.card}>
          <PlannedSummary exam={exam} />
        </View>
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
            {...form.typed('grade')}
            label={t(outcome === 'part' ? 'sitting.partGrade' : 'sitting.refusedGrade')}
            autoFocus={outcome === 'refused'}
            lode={form.draft.lode}
            onChangeLode={form.set.lode}
            onSubmit={saveAndLeave}
          />
        )}
        {outcome === 'refused' && <RefusedGrade exam={exam} draft={form.draft} />}
        {isAttempt && <DateField {...form.typed('date')} label={t('sitting.date')} latestDay={latestDay} />}
        <OptionalDateField
          {...form.typed('next')}
          label={t('sitting.next')}
          after={isAttempt ? form.draft.date : null}
        />
        {isAttempt && (
          <AppText font="meta" color="textSecondary">
            {t(outcome === 'part' ? 'sitting.partStays' : 'sitting.stays')}
          </AppText>
        )}
      </FormBody>
      <ActionBar>
        <Button
          testID="save-sitting"
          label={t('common.save')}
          onPress={saveAndLeave}
          style={surfaces.growing}
        />
      </ActionBar>
      <LeaveConfirmation {...guard} save={save} />
    </>
  )
}
