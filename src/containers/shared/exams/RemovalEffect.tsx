import { useState } from 'react'
import { Card } from '@/components/layout/Boxes'
import { withId } from '@/domain/changes'
import type { Exam } from '@/domain/exams/exam'
import { plannedFrom } from '@/domain/planned/plannedExam'
import { sideOf } from '@/domain/saving/gradeEffect'
import { currentRecord } from '@/store/record'
import { EffectCard } from '../forecast/EffectCard'
import { ExamSummary } from './ExamSummary'

export function RemovalEffect({ exam, movesBack }: { exam: Exam; movesBack?: boolean }) {
  // It goes on describing the record that was asked about while the answer is stored.
  const [{ exams, plan }] = useState(currentRecord)
  const stored = withId(exams, exam.id) ?? exam
  const planned = movesBack ? [...plan.planned, plannedFrom(stored.id, stored)] : plan.planned
  const after = sideOf({ exams: exams.filter((other) => other !== stored), planned }, plan)
  return (
    <>
      <Card>
        <ExamSummary exam={stored} />
      </Card>
      <EffectCard occasion="removal" before={{ exams, plan }} after={after} />
    </>
  )
}
