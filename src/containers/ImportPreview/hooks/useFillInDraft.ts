import { examErrorText } from '@/containers/shared/examFields/examErrorText'
import { examSchema } from '@/domain/exams/examSchema'
import type { FillIn } from '@/domain/importing/answers'
import { numberText, readWholeNumber } from '@/domain/text'
import { inputContext, validate, type Validated } from '@/domain/validation'
import { useDraftForm } from '@/hooks/useDraftForm'

export function useFillInDraft(fillIn: FillIn) {
  const { credits = null, date, course_year: courseYear = 1, type: examType = 'mandatory' } = fillIn
  const initial = { credits: numberText(credits), date: date ?? '', courseYear, examType }

  function check(draft: typeof initial): Validated<FillIn> {
    const all = {
      credits: readWholeNumber(draft.credits),
      date: draft.date || null,
      course_year: draft.courseYear,
      type: draft.examType
    }
    const given = (['credits', 'date'] as const).filter(
      (field) => field in fillIn && (field === 'credits' || all.date)
    )
    const schema = examSchema.pick(given)
    const { errors } = validate(schema, all, inputContext(new Date()))
    const value = Object.fromEntries(Object.entries(all).filter(([column]) => column in fillIn))
    return errors ? { errors } : { value }
  }

  return useDraftForm({ initial, validate: check, errorText: examErrorText })
}
