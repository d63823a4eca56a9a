import { useState } from 'react'
import { LinkRows } from '@/components/basics/LinkRow'
import { type AnswerProps, OutcomeSheet } from '@/containers/shared/exams/OutcomeSheet'
import { WhatIfRow } from '@/containers/shared/forecast/WhatIfRow'
import type { PlannedExam } from '@/domain/planned/plannedExam'
import { isDue } from '@/domain/planned/sittings'
import { useToday } from '@/hooks/useToday'
import { ExamRows, type ListProps } from './ExamRows'
import { PlannedRow } from './PlannedRow'

type Props = ListProps &
  AnswerProps & {
    rows: readonly PlannedExam[]
    onEdit: (id: string) => void
    onOpenWhatIf: () => void
  }

export function PlannedRows({ onAnswer, onOpenWhatIf, note, ...list }: Props) {
  const today = useToday()
  const [askedId, setAskedId] = useState<string>()
  const asked = list.rows.find(({ id }) => id === askedId)
  const whatIf = list.query === '' && (
    <LinkRows>
      <WhatIfRow onOpen={onOpenWhatIf} />
    </LinkRows>
  )
  return (
    <>
      <ExamRows
        {...list}
        note={whatIf || note}
        renderRow={(row) => <PlannedRow {...row} due={isDue(row.exam, today)} onSitting={setAskedId} />}
      />
      {asked && <OutcomeSheet exam={asked} onAnswer={onAnswer} onClose={() => setAskedId(undefined)} />}
    </>
  )
}
