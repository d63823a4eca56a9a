import { useState } from 'react'
import { examErrorText } from '@/containers/shared/examFields/examErrorText'
import { dayOf } from '@/domain/calendarDay'
import { examSchema } from '@/domain/exams/examSchema'
import type { FillIn } from '@/domain/importing/answers'
import { proposedFillIn } from '@/domain/importing/apply/fillIn'
import type { RequiredColumn } from '@/domain/importing/cells/titles'
import { numberText, readWholeNumber } from '@/domain/text'
import { inputContext, validate, type Validated } from '@/domain/validation'
import { useDraftForm } from '@/hooks/useDraftForm'

type FillInDraft = {
  credits: string
  date: string
  courseYear: number | 'fromDates'
  examType: Required<FillIn>['type']
}

/** The values for a list's missing columns, starting from what was accepted before or else from the proposal. */
export function useFillInDraft(missing: RequiredColumn[], accepted?: FillIn) {
  const [initial] = useState((): FillInDraft => {
    const now = new Date()
    const {
      credits = null,
      date = dayOf(now),
      course_year = 1,
      type = 'mandatory'
    } = { ...proposedFillIn(missing, now), ...accepted }
    return { credits: numberText(credits), date, courseYear: course_year, examType: type }
  })

  function check(draft: FillInDraft): Validated<FillIn> {
    const all = {
      credits: readWholeNumber(draft.credits),
      date: draft.date,
      course_year: draft.courseYear,
      type: draft.examType
    }
    const schema = examSchema.pick((['credits', 'date'] as const).filter((field) => missing.includes(field)))
    const { errors } = validate(schema, all, inputContext(new Date()))
    return errors
      ? { errors }
      : {
          value: Object.fromEntries(
            Object.entries(all).filter(([column]) => missing.some((lacking) => lacking === column))
          )
        }
  }

  return useDraftForm({ initial, validate: check, errorText: examErrorText })
}
