import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { OptionalDateField } from '@/components/form/OptionalDateField'
import { Question } from '@/components/overlays/Confirmation'
import { Dialog } from '@/components/overlays/Dialog'
import { nextSittingError } from '@/containers/shared/examFields/nextSittingError'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import type { ExamDetails } from '@/domain/exams/exam'
import type { PlannedExam } from '@/domain/graduation/plan'
import { nextSittingSchema, sittingAfter } from '@/domain/graduation/sittings'
import { validate } from '@/domain/validation'
import { useDraftForm } from '@/hooks/useDraftForm'
import { newId, record } from '@/store/record'

type Props = {
  details: ExamDetails
  /** The planned exam whose place the entered one would have taken. */
  planned?: PlannedExam
  onRefused: (plannedId: string) => void
  onClose: () => void
}

export function RefusePrompt(props: Props) {
  return (
    <Dialog atTop onDismiss={props.onClose}>
      <Refusal {...props} />
    </Dialog>
  )
}

function Refusal({ details, planned: latest, onRefused, onClose }: Props) {
  const { t } = useTranslation()
  const { date, grade } = details
  // As it was when the question was asked, which its own answer changes.
  const [planned] = useState(latest)
  const [id] = useState(() => planned?.id ?? newId())
  const { name } = planned ?? details
  const form = useDraftForm({
    initial: { next: (planned && sittingAfter(planned, date)) ?? '' },
    validate: ({ next }) => validate(nextSittingSchema, { date, next: next || null }),
    errorText: (t, _field, code) => nextSittingError(t, code, date)
  })

  const refuse = () =>
    form.submit(async ({ next }) => {
      const change = record.refuseGrade(id, details, next, planned?.id)
      const refused = await withErrorToast(change, t('sitting.noted', { name }))
      onClose()
      if (refused) onRefused(id)
    })

  return (
    <Question
      harmless
      title={t('sitting.refuseTitle', { grade })}
      acceptLabel={t('sitting.refuseAction')}
      onAccept={refuse}
      onCancel={onClose}
    >
      <AppText>{t('sitting.refuseText', { name })}</AppText>
      <OptionalDateField {...form.typed('next')} label={t('sitting.next')} />
    </Question>
  )
}
