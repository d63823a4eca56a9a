import type { Exam } from '@/domain/exams/exam'
import { ExamRow } from './ExamRow'
import { ExamRows, type ListProps } from './ExamRows'
import type { RowProps } from './SwipeRow'

type Props = ListProps & { rows: readonly Exam[]; isGrouped: boolean; onEdit: (id: string) => void }

const renderExam = (row: RowProps<Exam>) => <ExamRow {...row} />

export function PassedRows({ isGrouped, ...list }: Props) {
  const { rows } = list
  const renderInYear = (row: RowProps<Exam>, index: number) => (
    <ExamRow {...row} startsYear={rows[index - 1]?.courseYear !== row.exam.courseYear} />
  )
  return <ExamRows {...list} renderRow={isGrouped ? renderInYear : renderExam} />
}
