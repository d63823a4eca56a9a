import { useState } from 'react'
import { FieldOutcome } from '@/components/form/FieldOutcome'
import { RefusalEffect } from '@/containers/shared/forecast/RefusalEffect'
import { draftOf, partialDetails, scoreOf } from '@/domain/exams/examDraft'
import type { PlannedExam } from '@/domain/planned/plannedExam'
import { plannedCourse } from '@/domain/planned/plannedExams'
import type { SittingDraft } from '@/domain/planned/sittingDraft'
import { currentRecord } from '@/store/record'

/** Shows what refusing does, once the grade and its day are valid. */
export function RefusedGrade({
  exam,
  draft: { grade, lode, date, next }
}: {
  exam: PlannedExam
  draft: SittingDraft
}) {
  const [degree] = useState(currentRecord)
  const course = partialDetails({ ...plannedCourse(exam), resultKind: 'grade' })
  const score = scoreOf({ ...draftOf(course), grade, lode, date })
  return (
    score && (
      <FieldOutcome field="grade">
        <RefusalEffect
          degree={degree}
          saving={{ id: '', details: { ...course, ...score }, link: { planned: exam } }}
          next={next}
        />
      </FieldOutcome>
    )
  )
}
