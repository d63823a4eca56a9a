import { useState } from 'react'
import type { PlannedExam } from '@/domain/graduation/plan'
import { isDue } from '@/domain/graduation/sittings'
import { useToday } from '@/hooks/useToday'
import { ExamRows, type ListProps } from './ExamRows'
import { PlannedRow } from './PlannedRow'
import { TryGrade } from './TryGrade'

type Props = ListProps & {
  rows: readonly PlannedExam[]
  onEdit: (id: string) => void
  onSitting: (id: string) => void
}

export function PlannedRows({ onSitting, ...list }: Props) {
  const today = useToday()
  const [triedId, setTriedId] = useState<string>()
  const tried = list.rows.find(({ id }) => id === triedId)
  return (
    <>
      <ExamRows
        {...list}
        renderRow={(row) => (
          <PlannedRow {...row} due={isDue(row.exam, today)} onTry={setTriedId} onSitting={onSitting} />
        )}
      />
      {tried && <TryGrade exam={tried} onClose={() => setTriedId(undefined)} />}
    </>
  )
}
