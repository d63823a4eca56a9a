import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { OptionalDateField } from '@/components/form/DateField'
import { Confirmation } from '@/components/overlays/Confirmation'
import { nextSittingError } from '@/containers/shared/examFields/examErrorText'
import { RefusalEffect } from '@/containers/shared/forecast/RefusalEffect'
import type { CalendarDay } from '@/domain/calendarDay'
import { type DegreeValues, listsOf } from '@/domain/degrees/degree'
import { namesakesOf } from '@/domain/exams/examMatching'
import { nextSittingSchema, sittingAfter } from '@/domain/planned/sittings'
import { saveExam } from '@/domain/saving/saveExam'
import { validate } from '@/domain/validation'
import { useDraftForm } from '@/hooks/useDraftForm'
import { recordedWords } from '@/languages/plannedText'
import type { Entered } from '../hooks/useEntryForm'

type Props = {
  degree: DegreeValues
  entered: Entered
  onRefuse: (next: CalendarDay | null) => Promise<void>
  onClose: () => void
}

export function RefusePrompt({ degree, entered: { details, choices }, onRefuse, onClose }: Props) {
  const { t } = useTranslation()
  const { date, grade } = details
  const { planned, replaced } = choices.link
  const lists = listsOf(degree)
  const saving = { id: '', details, ...choices }
  const result = saveExam(lists, { ...saving, refusal: { next: null } }, '')
  const { name } = result.problem ? details : result.saved
  const isPlanned = !!planned || !replaced
  const recorded = replaced ?? namesakesOf(lists.exams, name).at(-1)
  const form = useDraftForm({
    initial: { next: (planned && sittingAfter(planned, date)) ?? '' },
    validate: ({ next }) => validate(nextSittingSchema, { date, next: next || null }),
    errorText: (t, _field, code) => nextSittingError(t, code, date)
  })

  return (
    <Confirmation
      harmless
      position="top"
      title={t('sitting.refuseTitle', { grade })}
      acceptLabel={t('sitting.refuseAction')}
      onAccept={() => form.submit(({ next }) => onRefuse(next))}
      onCancel={onClose}
    >
      <RefusalEffect degree={degree} saving={saving} next={form.draft.next} />
      <AppText>{t(isPlanned ? 'sitting.refuseText' : 'sitting.refuseRetake', { name })}</AppText>
      {recorded && <AppText>{t('sitting.recordedStays', recordedWords(t, recorded))}</AppText>}
      {isPlanned && <OptionalDateField {...form.typed('next')} label={t('sitting.next')} after={date} />}
    </Confirmation>
  )
}
