import { useState } from 'react'
import { View } from 'react-native'
import { surfaces } from '@/components/layout/surfaces'
import { recordWith } from '@/domain/changes'
import type { Exam } from '@/domain/exams/exam'
import { statsOf } from '@/domain/exams/statistics'
import { leadingStats } from '@/domain/graduation/plan'
import { currentRecord } from '@/store/record'
import { ExamSummary } from './ExamSummary'
import { StatChange } from './StatChange'

/** An exam that is about to leave the record, and what that does to the figures. */
export function RemovalEffect({ exam }: { exam: Exam }) {
  // It describes the record as it was asked about, and is not drawn again for the answer.
  const [{ exams, plan }] = useState(currentRecord)
  return (
    <>
      <View style={surfaces.card}>
        <ExamSummary exam={exams.find(({ id }) => id === exam.id) ?? exam} />
      </View>
      <StatChange
        testID="delete-effect"
        fields={[leadingStats(plan).mean, 'totalCredits']}
        before={statsOf(exams)}
        after={statsOf(recordWith(exams, exam.id, null))}
      />
    </>
  )
}
