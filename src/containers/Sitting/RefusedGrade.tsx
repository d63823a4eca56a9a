import { useState } from 'react'
import { FieldOutcome } from '@/components/form/Field'
import { RefusalEffect } from '@/containers/shared/forecast/RefusalEffect'
import { draftOf, partialDetails, scoreOf } from '@/domain/exams/examDraft'
import { plannedCourse, type PlannedExam } from '@/domain/planned/plannedExam'
import type { SittingDraft } from '@/domain/planned/sittingDraft'
import { currentRecord } from '@/store/record'

export function RefusedGrade({ exam, grade, lode, date, next }: SittingDraft & { exam: PlannedExam }) {
  const [degree] = useState(currentRecord)
  const course = partialDetails({ ...plannedCourse(exam), resultKind: 'grade' })
  const score = scoreOf({ ...draftOf(course), grade, lode, date })
  if (!score) return null
  const saving = { id: '', details: { ...course, ...score }, link: { planned: exam } }
  return (
    <FieldOutcome field="grade">
      <RefusalEffect degree={degree} saving={saving} next={next} />
    </FieldOutcome>
  )
}
