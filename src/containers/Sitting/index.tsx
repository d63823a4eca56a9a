import { useTranslation } from 'react-i18next'
import { Caption } from '@/components/basics/AppText'
import { DateField, OptionalDateField } from '@/components/form/DateField'
import { Form } from '@/components/form/Form'
import { InputField } from '@/components/form/InputField'
import { Card } from '@/components/layout/Boxes'
import { GradeField } from '@/containers/shared/examFields/GradeField'
import { PlannedSummary } from '@/containers/shared/exams/ExamSummary'
import type { PlannedExam } from '@/domain/planned/plannedExam'
import { asksGrade, type Outcome } from '@/domain/planned/sittingDraft'
import { useClosePage } from '@/hooks/useLeaveGuard'
import { RefusedGrade } from './RefusedGrade'
import { useSittingForm } from './useSittingForm'

export function Sitting({ exam, outcome }: { exam: PlannedExam; outcome: Outcome }) {
  const { t } = useTranslation()
  const form = useSittingForm(exam, outcome)
  const close = useClosePage()
  const isAttempt = outcome !== 'skipped'
  const isPart = outcome === 'part'

  return (
    // The answer itself is unsaved, even before any field is edited.
    <Form {...form} dirty saveID="save-sitting">
      <Card>
        <PlannedSummary exam={exam} />
      </Card>
      {isPart && (
        <InputField
          {...form.typed('part')}
          label={t('sitting.part')}
          placeholder={t('sitting.partPlaceholder')}
          next="grade"
        />
      )}
      {asksGrade(outcome) && (
        <GradeField
          {...form.typed('grade')}
          label={t(isPart ? 'sitting.partGrade' : 'sitting.refusedGrade')}
          autoFocus={!isPart}
          lode={form.draft.lode}
          onChangeLode={form.set.lode}
          onSubmit={() => form.save(close)}
        />
      )}
      {outcome === 'refused' && <RefusedGrade exam={exam} {...form.draft} />}
      {isAttempt && <DateField {...form.typed('date')} label={t('sitting.date')} />}
      <OptionalDateField
        {...form.typed('next')}
        label={t('sitting.next')}
        after={isAttempt ? form.draft.date : null}
      />
      {isAttempt && <Caption>{t(isPart ? 'sitting.partStays' : 'sitting.stays')}</Caption>}
    </Form>
  )
}
